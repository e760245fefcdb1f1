import { personOn, sidesOf } from '@duocmua/domain/chat';
import { useMemo, useRef } from 'react';

import { useLocal } from '@/api';
import { FixedPage, NoRows, Page, SavedCopyBanner } from '@/components/ui';
import { useIsBlocked } from '@/features/moderation';
import { useItemNotices } from '@/features/notices';
import { useMemberId } from '@/features/session';

import { useMarkRead } from '../hooks/useMarkRead';
import { linesOf } from '../services/lines';
import { messageQueue } from '../services/messageQueue';

import { ClosedNote } from './ClosedNote';
import { MessageBox } from './MessageBox';
import { MessageList } from './MessageList';
import { Openers } from './Openers';
import { ThreadHeader } from './ThreadHeader';

import type { MessageListRef } from './MessageList';
import type { ListState } from '@/types/loading';
import type { ChatMessage, Thread } from '@duocmua/domain/chat';
import type { ReactElement } from 'react';

type Props = { thread: Thread; history: ListState<ChatMessage> };

export function ThreadPage({ thread, history }: Props): ReactElement {
  const { id: threadId, listingId } = thread;
  const { rows, failure } = history;
  const uid = useMemberId();
  const [own, other] = sidesOf(thread, uid);
  const person = personOn(thread, other);
  const isBlocked = useIsBlocked(person.id);
  const address =
    person.id && !isBlocked ? { threadId, listingId, toId: person.id } : null;
  const list: MessageListRef = useRef(null!);

  const queue = useLocal(messageQueue);
  const seenUpTo = thread[`${other}ReadAt`];
  const lines = useMemo(() => {
    const queued = queue?.filter(message => message.threadId === threadId) ?? [];
    return linesOf(rows, queued, { uid, seenUpTo });
  }, [rows, queue, threadId, uid, seenUpTo]);

  const unread = rows.find(
    ({ toId, sentAt }) => toId === uid && sentAt > thread[`${own}ReadAt`],
  );
  useMarkRead(threadId, unread?.id);
  useItemNotices(threadId, { awaitsAnswer: rows.some(({ fromId }) => fromId === uid) });

  const footer = address ? (
    <MessageBox
      address={address}
      onQueued={() => list.current?.scrollToOffset({ offset: 0 })}
    />
  ) : (
    <ClosedNote person={person} />
  );
  const withoutLines =
    thread.lastFrom === null ? (
      address && <Openers address={address} />
    ) : (
      <Page>
        <NoRows state={history} empty={null} />
      </Page>
    );

  return (
    <>
      <ThreadHeader thread={thread} other={other} />
      {failure && lines.length > 0 && <SavedCopyBanner {...history} failure={failure} />}
      <FixedPage footer={footer}>
        {lines.length > 0 ? (
          <MessageList lines={lines} history={history} listRef={list} />
        ) : (
          withoutLines
        )}
      </FixedPage>
    </>
  );
}
