import { useEffect, useMemo } from 'react';

import { useList, useLocal } from '@/api';
import { useWithoutBlocked } from '@/features/moderation';

import { ownHiddenReplies, replyList } from '../services/replies';
import { dropQueued, replyQueue } from '../services/replyQueue';
import { unlisted } from '../services/thread';

import { useLikeMarks } from './useLike';

import type { QueuedReply } from '../services/replyQueue';
import type { ListState } from '@/types/loading';
import type { Reply } from '@duocmua/domain/forum';

export type Replies = {
  /** What the server has, latest first. */
  listed: ListState<Reply>;
  /** The user's own that aren't among those yet. */
  own: QueuedReply[];
  /** Both, in reading order. */
  rows: (Reply | QueuedReply)[];
  refresh(): void;
};

export function useReplies(topicId: string): Replies {
  const listed = useList(replyList, topicId);
  const hidden = useList(ownHiddenReplies, topicId);
  const unblocked = useWithoutBlocked(listed).rows;
  const queue = useLocal(replyQueue);
  const queued = useMemo(
    () => (queue ?? []).filter(reply => reply.topicId === topicId),
    [queue, topicId],
  );
  const own = useMemo(
    () => unlisted(queued, listed.rows, listed.savedAt),
    [queued, listed.rows, listed.savedAt],
  );

  const rows = useMemo(() => {
    const byId = new Map([...unblocked, ...hidden.rows].map(reply => [reply.id, reply]));
    const landed = [...byId.values()].sort((a, b) => a.createdAt - b.createdAt);
    return [...landed, ...own.filter(({ id }) => !byId.has(id))];
  }, [unblocked, hidden.rows, own]);

  useLikeMarks(listed.rows, listed.savedAt);
  useEffect(() => {
    const done = queued.filter(reply => reply.listedAfter && !own.includes(reply));
    if (done.length > 0) {
      dropQueued(done.map(({ id }) => id));
    }
  }, [queued, own]);

  function refresh(): void {
    listed.refresh();
    hidden.refresh();
  }

  return { listed, own, rows, refresh };
}
