import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, InviteCard, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { BatchRow } from '../components/BatchRow';
import { myBatches } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { Batch } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

const renderRow = (batch: Batch): ReactElement => <BatchRow batch={batch} />;

export function MyBatchesScreen({ navigation }: ScreenProps<'MyBatches'>): ReactElement {
  const { t } = useTranslation();
  const batches = useList(myBatches, null);
  return (
    <>
      <StackHeader title={t('trace.myBatches')} />
      <PagedList
        state={batches}
        renderRow={renderRow}
        header={
          <InviteCard
            icon={Plus}
            title={t('trace.newBatch')}
            text={t('trace.newBatchText')}
            onPress={() => navigation.navigate('NewBatch')}
          />
        }
        empty={
          <Guidance icon={Package} title={t('trace.none')} text={t('trace.noneText')} />
        }
      />
    </>
  );
}
