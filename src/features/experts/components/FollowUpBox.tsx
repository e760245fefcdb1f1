import { QUESTION_LIMITS } from '@duocmua/domain/experts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Composer } from '@/components/ui';
import { SendStatus, useDraftForm } from '@/features/forms';
import { AddPhotoButton, PhotoStrip, useAttachedPhotos } from '@/features/photos';

import { followUpDraft } from '../services/draftNames';
import { followUpSchema, sendFollowUp } from '../services/sendFollowUp';

import type { ReactElement } from 'react';

type Props = { questionId: string; onSent(): void };

export function FollowUpBox({ questionId, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftForm({
    name: followUpDraft(questionId),
    schema: followUpSchema,
    defaults: { text: '', photos: [] },
    send: (values, sending) => sendFollowUp(questionId, values, sending),
    onSent(): void {
      reset();
      onSent();
    },
  });
  const { control, reset } = draft.form;
  const attached = useAttachedPhotos({
    control,
    name: 'photos',
    max: QUESTION_LIMITS.photos,
  });
  return (
    <Column gap="sm" style={draft.isSending && styles.locked}>
      <SendStatus draft={draft} />
      <PhotoStrip attached={attached} />
      <Composer
        control={control}
        name="text"
        label={t('experts.followUp.write')}
        leading={<AddPhotoButton attached={attached} />}
        busy={draft.isSending || attached.picker.isBusy}
        canSendBlank={attached.photos.length > 0}
        onSend={draft.submit}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
