import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button, Meta, Note, Row } from '@/components/ui';
import { sendAgain } from '@/features/outbox';
import { useDeletion } from '@/features/shell';
import { useFailureText } from '@/i18n';

import { discardQueued, replyQueue } from '../services/replyQueue';

import { PostAction } from './PostAction';

import type { QueuedReply } from '../services/replyQueue';
import type { ReactElement } from 'react';

/** Why a reply hasn't gone, and what can be done about it. */
export function QueueStatus({ reply }: { reply: QueuedReply }): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { stage, failure } = reply;
  const deletion = useDeletion({ title: t('forum.deleteReply') }, () =>
    discardQueued(reply),
  );
  const discard = { label: t('common.delete'), onPress: deletion.run };

  if (failure) {
    // The rules give no reason. With the account in good standing, it is the topic.
    const isClosed = failure.kind === 'denied' && !failure.fault;
    return (
      <>
        <Note tone="red" text={isClosed ? t('forum.closed') : failureText(failure)} />
        <Row>
          <Button fill small variant="dangerLink" {...discard} />
          <Button
            fill
            small
            variant="outlined"
            label={t('common.retry')}
            onPress={() => sendAgain(replyQueue, reply.id)}
          />
        </Row>
      </>
    );
  }
  return stage === 'sent' ? (
    <Meta icon={Check} color="green" text={t('forum.everyoneSees')} />
  ) : (
    <Row spread>
      <Meta icon={Clock} color="blue" text={t('forum.sendsItself')} />
      {stage === 'waiting' && <PostAction icon={Trash} {...discard} />}
    </Row>
  );
}
