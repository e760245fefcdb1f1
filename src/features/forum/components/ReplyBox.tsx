import { FORUM_LIMITS, replySchema } from '@duocmua/domain/forum';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';
import { useDraftForm } from '@/features/forms';
import { UnqueuedNote } from '@/features/outbox';
import { draftPhotos, PhotoComposer } from '@/features/photos';

import { queueReply } from '../services/replyQueue';

import type { ReactElement } from 'react';

type Props = { topicId: string; onQueued(): void };

const schema = replySchema(draftPhotos);

function Box({ topicId, onQueued }: Props): ReactElement {
  const { t } = useTranslation();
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

  return (
    <Column gap="sm">
      <UnqueuedNote failure={failure} />
      <PhotoComposer
        control={control}
        name="body"
        label={t('forum.writeReply')}
        photos={{ name: 'photos', max: FORUM_LIMITS.photos }}
        busy={isSending}
        onSend={submit}
      />
    </Column>
  );
}

export const ReplyBox = memo(Box);
