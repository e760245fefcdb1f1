import { QUESTION_LIMITS } from '@duocmua/domain/experts';
import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, CropField, InputField, Meta, showToast } from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { PhotoField } from '@/features/photos';
import { useMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { askQuestion, askSchema } from '../services/askQuestion';
import { isAttached } from '../services/diagnosedPhotos';
import { questionDraft } from '../services/draftNames';

import { AttachedDiagnosis } from './AttachedDiagnosis';

import type { DiagnosedPhoto } from '../services/diagnosedPhotos';
import type { ReactElement } from 'react';

export function AskForm({ diagnosed }: { diagnosed?: DiagnosedPhoto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { crops } = useMember();
  const draft = useDraftForm({
    name: questionDraft(diagnosed?.diagnosisId),
    schema: askSchema,
    defaults: diagnosed
      ? { crop: diagnosed.summary.crop, text: '', photos: [diagnosed.photo] }
      : { crop: crops.length === 1 ? crops[0] : undefined, text: '', photos: [] },
    send: (values, sending) => askQuestion(values, sending, diagnosed),
    onSent(questionId) {
      showToast(t('experts.sent'));
      navigation.replace('Question', { questionId });
    },
  });
  const { control } = draft.form;
  const photos = useWatch({ control, name: 'photos' });

  return (
    <FormPage draft={draft} submitLabel={t('experts.send')}>
      <CropField control={control} name="crop" label={t('common.crop')} first={crops} />
      <InputField
        control={control}
        name="text"
        label={t('experts.question')}
        placeholder={t('experts.questionHint')}
        limit={QUESTION_LIMITS.text.max}
        multiline
        lines={4}
      />
      <Column>
        <PhotoField
          control={control}
          name="photos"
          max={QUESTION_LIMITS.photos}
          optional
        />
        {diagnosed && isAttached(diagnosed, photos) && (
          <AttachedDiagnosis summary={diagnosed.summary} />
        )}
        <Meta icon={Lock} text={t('experts.private')} />
      </Column>
    </FormPage>
  );
}
