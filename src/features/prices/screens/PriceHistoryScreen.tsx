import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { Guidance, Loaded } from '@/components/ui';
import { StackHeader, useOpenTab } from '@/features/shell';

import { History } from '../components/history/History';
import { historySource } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function PriceHistoryScreen({ route }: ScreenProps<'PriceHistory'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const read = useRead(historySource, route.params.seriesId);
  return (
    <>
      <StackHeader title={t('prices.history.title')} />
      <Loaded
        quiet
        state={read}
        skeleton={{ count: 2, height: 220 }}
        missing={
          <Guidance
            icon={ChartLine}
            tone="grey"
            title={t('prices.history.missing')}
            text={t('prices.history.missingText')}
            action={{ label: t('prices.seePrices'), onPress: () => openTab('Prices') }}
          />
        }
      >
        {history => <History history={history} status={read} />}
      </Loaded>
    </>
  );
}
