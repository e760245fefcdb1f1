import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

import type { LoadStatus } from '@/types/loading';
import type { ReactElement } from 'react';

/** For a header, where pulling down is the only other way to refresh. */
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
