import { formatMoment } from '@duocmua/domain/dates';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Guidance, IconButton, Loaded } from '@/components/ui';
import { StackHeader, useDeletion } from '@/features/shell';
import { useFormat } from '@/i18n';

import { ResultPage } from '../components/ResultPage';
import { useResult } from '../hooks/useResult';
import { deleteDiagnosis } from '../services/diagnoses';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function ResultScreen({
  route,
  navigation,
}: ScreenProps<'Diagnosis'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useResult(route.params.diagnosisId);
  const diagnosis = read.data?.diagnosis;
  const deletion = useDeletion(
    { title: t('diagnosis.deleteTitle') },
    async (id: string) => {
      await deleteDiagnosis(id);
      navigation.goBack();
    },
  );
  return (
    <>
      <StackHeader
        title={t('diagnosis.result')}
        subtitle={
          diagnosis &&
          `${format.crop(diagnosis.crop)} · ${formatMoment(diagnosis.createdAt)}`
        }
        actions={
          diagnosis && (
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              busy={deletion.isBusy}
              onPress={() => deletion.run(diagnosis.id)}
            />
          )
        }
      />
      <Loaded
        state={read}
        missing={
          <Guidance
            icon={ScanSearch}
            tone="grey"
            title={t('diagnosis.goneTitle')}
            text={t('diagnosis.unsavedNote')}
            action={{
              label: t('diagnosis.history.invite'),
              onPress: () => navigation.popTo('Diagnose'),
            }}
          />
        }
      >
        {result => <ResultPage {...result} />}
      </Loaded>
    </>
  );
}
