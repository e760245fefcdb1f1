import { messageSchema } from '@duocmua/domain/chat';
import { useTranslation } from 'react-i18next';

import { Composer, Note } from '@/components/ui';
import { useDraftForm } from '@/features/forms';
import { enqueue } from '@/features/outbox';
import { useFailureText } from '@/i18n';

import { messageQueue } from '../services/messageQueue';

import type { Address } from '../services/messageQueue';
import type { ReactElement } from 'react';

type Props = { address: Address; onQueued(): void };

export function MessageBox({ address, onQueued }: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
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
  const { failure } = draft;
  return (
    <>
      {failure && failure.kind !== 'invalid' && (
        <Note tone="red" text={failureText(failure)} />
      )}
      <Composer
        control={draft.form.control}
        name="text"
        label={t('chat.write')}
        onSend={draft.submit}
      />
    </>
  );
}
