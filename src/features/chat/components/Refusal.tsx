import { useTranslation } from 'react-i18next';

import { dequeue, RefusalNote, sendAgain } from '@/features/outbox';
import { useDeletion } from '@/features/shell';

import { messageQueue } from '../services/messageQueue';

import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

export function Refusal({ id, failure }: { id: string; failure: Failure }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletion({ title: t('chat.deleteUnsent') }, () =>
    dequeue(messageQueue, queued => queued.id === id),
  );
  return (
    <RefusalNote
      failure={failure}
      deniedText={t('chat.fault.cannotMessage')}
      onDelete={deletion.run}
      onRetry={() => sendAgain(messageQueue, id)}
    />
  );
}
