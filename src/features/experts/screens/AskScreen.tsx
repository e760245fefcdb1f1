import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { StackHeader } from '@/features/shell';

import { AskForm } from '../components/AskForm';
import { diagnosedPhotos } from '../services/diagnosedPhotos';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function AskScreen({ route }: ScreenProps<'Ask'>): ReactElement {
  const { t } = useTranslation();
  const offered = useLocal(diagnosedPhotos);
  const diagnosed = offered?.find(each => each.diagnosisId === route.params?.diagnosisId);
  return (
    <>
      <StackHeader title={t('experts.ask')} />
      {offered && <AskForm key={diagnosed?.diagnosisId} diagnosed={diagnosed} />}
    </>
  );
}
