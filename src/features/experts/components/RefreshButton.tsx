import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import type { LoadStatus } from '@/types/loading';
import type { ReactElement } from 'react';

export function RefreshButton({ state }: { state: LoadStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      busy={state.isRefreshing}
      onPress={state.refresh}
    />
  );
}
