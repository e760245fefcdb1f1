import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useHasRole } from '@/features/session';
import { TabHeader } from '@/features/shell';

import { Board } from '../components/Board';
import { useBoardChoice } from '../hooks/useBoardChoice';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function PricesScreen({ navigation }: ScreenProps<'Prices'>): ReactElement {
  const { t } = useTranslation();
  const choice = useBoardChoice();
  const publish = useHasRole('editor')
    ? { label: t('prices.table.title'), onPress: () => navigation.navigate('PriceTable') }
    : undefined;
  return (
    <>
      <TabHeader
        title={t('prices.title')}
        actions={publish && <IconButton icon={Plus} {...publish} />}
      />
      {choice && <Board choice={choice} publish={publish} />}
    </>
  );
}
