import { QUESTION_LIMITS } from '@duocmua/domain/experts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui';
import { SendStatus, useDraftForm } from '@/features/forms';
import { PhotoComposer } from '@/features/photos';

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
  return (
    <Column gap="sm" style={draft.isSending && styles.locked}>
      <SendStatus draft={draft} />
      <PhotoComposer
        control={control}
        name="text"
        label={t('experts.followUp.write')}
        photos={{ name: 'photos', max: QUESTION_LIMITS.photos }}
        busy={draft.isSending}
        onSend={draft.submit}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
