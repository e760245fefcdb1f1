import { messageSchema } from '@duocmua/domain/chat';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/ui';
import { useDraftForm } from '@/features/forms';
import { enqueue, UnqueuedNote } from '@/features/outbox';

import { messageQueue } from '../services/messageQueue';

import type { Address } from '../services/messageQueue';
import type { ReactElement } from 'react';

type Props = { address: Address; onQueued(): void };

export function MessageBox({ address, onQueued }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftForm({
    name: `message/${address.threadId}`,
    schema: messageSchema,
    defaults: { text: '' },
    keepsKeyboard: true,
    send: ({ text }, { id }) => enqueue(messageQueue, { ...address, id, text }),
    onSent() {
      draft.form.reset();
      onQueued();
    },
  });
  return (
    <>
      <UnqueuedNote failure={draft.failure} />
      <Composer
        control={draft.form.control}
        name="text"
        label={t('chat.write')}
        onSend={draft.submit}
      />
    </>
  );
}
