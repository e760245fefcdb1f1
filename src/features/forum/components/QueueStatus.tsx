import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Meta, Row } from '@/components/ui';
import { RefusalNote, sendAgain } from '@/features/outbox';
import { useDeletion } from '@/features/shell';

import { discardQueued, replyQueue } from '../services/replyQueue';

import { PostAction } from './PostAction';

import type { QueuedReply } from '../services/replyQueue';
import type { ReactElement } from 'react';

/** Why a reply hasn't gone, and what can be done about it. */
export function QueueStatus({ reply }: { reply: QueuedReply }): ReactElement {
  const { t } = useTranslation();
  const { stage, failure } = reply;
  const deletion = useDeletion({ title: t('forum.deleteReply') }, () =>
    discardQueued(reply),
  );

  if (failure) {
    return (
      <RefusalNote
        failure={failure}
        deniedText={t('forum.closed')}
        onDelete={deletion.run}
        onRetry={() => sendAgain(replyQueue, reply.id)}
      />
    );
  }
  return stage === 'sent' ? (
    <Meta icon={Check} color="green" text={t('forum.everyoneSees')} />
  ) : (
    <Row spread>
      <Meta icon={Clock} color="blue" text={t('forum.sendsItself')} />
      {stage === 'waiting' && (
        <PostAction icon={Trash} label={t('common.delete')} onPress={deletion.run} />
      )}
    </Row>
  );
}
