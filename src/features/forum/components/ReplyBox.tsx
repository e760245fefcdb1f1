import { FORUM_LIMITS, replySchema } from '@duocmua/domain/forum';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Composer, Note } from '@/components/ui';
import { useDraftForm } from '@/features/forms';
import {
  AddPhotoButton,
  draftPhotos,
  PhotoStrip,
  useAttachedPhotos,
} from '@/features/photos';
import { useFailureText } from '@/i18n';

import { queueReply } from '../services/replyQueue';

import type { ReactElement } from 'react';

type Props = { topicId: string; onQueued(): void };

const schema = replySchema(draftPhotos);

function Box({ topicId, onQueued }: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { form, submit, isSending, failure } = useDraftForm({
    name: `reply/${topicId}`,
    schema,
    defaults: { body: '', photos: [] },
    send: (values, { id }) => queueReply({ id, topicId, ...values }),
    onSent() {
      form.reset();
      onQueued();
    },
  });
  const { control } = form;
  const attached = useAttachedPhotos({
    control,
    name: 'photos',
    max: FORUM_LIMITS.photos,
  });

  return (
    <Column gap="sm">
      {failure && failure.kind !== 'invalid' && (
        <Note tone="red" text={failureText(failure)} />
      )}
      <PhotoStrip attached={attached} />
      <Composer
        control={control}
        name="body"
        label={t('forum.writeReply')}
        leading={<AddPhotoButton attached={attached} />}
        canSendBlank={attached.photos.length > 0}
        busy={isSending || attached.picker.isBusy}
        onSend={submit}
      />
    </Column>
  );
}

export const ReplyBox = memo(Box);
