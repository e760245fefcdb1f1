import { formatBatchCode, harvestFact } from '@duocmua/domain/trace';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Pill, RowCard, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { useTraceWords } from '../hooks/useTraceWords';

import type { Batch } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

export function BatchRow({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { code, product, photoUrl, harvestDate, eventCount } = batch;
  const harvest = harvestFact(harvestDate, useTraceWords(), Date.now());
  return (
    <RowCard
      testID="batch-row"
      title={product}
      icon={Package}
      photoUrl={photoUrl}
      onPress={() => navigation.navigate('Batch', { code })}
    >
      <Text variant="small" color="inkSoft">
        {`${harvest.label} ${harvest.value}\n${t('trace.eventCount', { count: eventCount })}`}
      </Text>
      <Pill label={formatBatchCode(code)} icon={QrCode} />
    </RowCard>
  );
}
