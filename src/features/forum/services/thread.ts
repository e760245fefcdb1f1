import type { QueuedReply } from './replyQueue';
import type { Reply, Topic } from '@duocmua/domain/forum';

type Tally = Pick<Topic, 'replyCount' | 'lastActivityAt'>;

export function isCounted(reply: Reply, { lastActivityAt }: Tally): boolean {
  // A list's row has its time in whole ms.
  return reply.status === 'visible' && Math.floor(reply.createdAt) <= lastActivityAt;
}

export function withoutReply<Counted extends Tally>(
  topic: Counted,
  reply: Reply,
): Counted {
  return isCounted(reply, topic) ? { ...topic, replyCount: topic.replyCount - 1 } : topic;
}

/** The server counts a moment after a reply lands, so those that it hasn't seen are added. */
export function countReplies(topic: Tally, listed: Reply[], own: QueuedReply[]): number {
  const uncounted = listed.filter(reply => !isCounted(reply, topic)).length;
  const coming = own.filter(({ stage }) => stage !== 'failed').length;
  return Math.max(topic.replyCount + uncounted, listed.length) + coming;
}

/** The queued replies that this copy of a topic's list doesn't account for yet. */
export function unlisted(
  queued: QueuedReply[],
  listed: Reply[],
  savedAt: number | null,
): QueuedReply[] {
  const ids = new Set(listed.map(({ id }) => id));
  // They land in order, so any sent before a listed one lie on an earlier page.
  const lastListed = queued.map(({ id }) => ids.has(id)).lastIndexOf(true);
  return queued.filter(({ id, stage, listedAfter }, place) => {
    const isOvertaken = place < lastListed || (savedAt ?? 0) > (listedAfter ?? Infinity);
    return !ids.has(id) && !(stage === 'sent' && isOvertaken);
  });
}
