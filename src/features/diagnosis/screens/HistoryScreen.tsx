import Camera from 'lucide-react-native/icons/camera';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, InviteCard, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { DiagnosisRow } from '../components/DiagnosisRow';
import { savedDiagnoses } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { Diagnosis } from '@duocmua/domain/diagnosis';
import type { ReactElement } from 'react';

const renderRow = (diagnosis: Diagnosis): ReactElement => (
  <DiagnosisRow
    diagnosis={diagnosis}
    photo={{ id: diagnosis.id, url: diagnosis.photoUrl }}
  />
);

export function HistoryScreen({
  navigation,
}: ScreenProps<'DiagnosisHistory'>): ReactElement {
  const { t } = useTranslation();
  const diagnoses = useList(savedDiagnoses, null);
  return (
    <>
      <StackHeader title={t('diagnosis.history.title')} />
      <PagedList
        state={diagnoses}
        renderRow={renderRow}
        header={
          <InviteCard
            icon={Camera}
            title={t('diagnosis.history.invite')}
            onPress={() => navigation.navigate('Diagnose', undefined, { pop: true })}
          />
        }
        empty={
          <Guidance
            icon={ScanSearch}
            title={t('diagnosis.history.none')}
            text={t('diagnosis.history.noneText')}
          />
        }
      />
    </>
  );
}
