import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { Guidance, Loaded } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { History } from '../components/history/History';
import { historySource } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function PriceHistoryScreen({ route }: ScreenProps<'PriceHistory'>): ReactElement {
  const { t } = useTranslation();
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
            title={t('prices.history.missing')}
            text={t('prices.history.missingText')}
          />
        }
      >
        {history => <History history={history} status={read} />}
      </Loaded>
    </>
  );
}
