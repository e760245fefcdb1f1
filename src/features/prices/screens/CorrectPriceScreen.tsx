import { historyRows } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { Loaded } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { CorrectionForm } from '../components/editor/CorrectionForm';
import { historySource } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function CorrectPriceScreen({ route }: ScreenProps<'CorrectPrice'>): ReactElement {
  const { t } = useTranslation();
  const { seriesId, recordedOn } = route.params;
  const read = useRead(historySource, seriesId);
  const data =
    read.data &&
    (historyRows(read.data).find(row => row.recordedOn === recordedOn) ?? null);
  return (
    <>
      <StackHeader title={t('prices.form.correctTitle')} />
      <Loaded quiet state={{ ...read, data }}>
        {record => <CorrectionForm key={record.id} record={record} />}
      </Loaded>
    </>
  );
}
