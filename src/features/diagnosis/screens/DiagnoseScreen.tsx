import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePhotoPicker } from '@/features/photos';
import { StackHeader } from '@/features/shell';

import { CropStep } from '../components/CropStep';
import { PhotoStep } from '../components/PhotoStep';
import { WaitStep } from '../components/WaitStep';
import { useDiagnoseForm } from '../hooks/useDiagnoseForm';

import type { ReactElement } from 'react';

export function DiagnoseScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useDiagnoseForm();
  const { field } = useController({ control: draft.form.control, name: 'photos' });
  const picker = usePhotoPicker(field.onChange);
  const photo = field.value.at(0);
  // A form with no crop is "sending" for the moment that it takes to refuse it.
  const isWaiting = draft.isSending && Boolean(draft.form.getValues('crop'));
  return (
    <>
      <StackHeader title={t('diagnosis.title')} />
      {!photo && <PhotoStep picker={picker} />}
      {photo && !isWaiting && <CropStep draft={draft} photo={photo} picker={picker} />}
      {photo && isWaiting && <WaitStep photo={photo} />}
    </>
  );
}
