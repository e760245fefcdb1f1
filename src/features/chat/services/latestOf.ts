import type { Thread } from '@duocmua/domain/chat';

// Each of these times only ever moves forward.
const progressOf = ({ lastAt, buyerReadAt, sellerReadAt }: Thread): number =>
  lastAt + buyerReadAt + sellerReadAt;

/** The newest copy of each thread, in the inbox's order. */
export function latestOf(copies: Thread[]): Thread[] {
  const oldestFirst = [...copies].sort(
    (one, other) => progressOf(one) - progressOf(other),
  );
  const newest = new Map(oldestFirst.map(thread => [thread.id, thread]));
  return [...newest.values()].sort((one, other) => other.lastAt - one.lastAt);
}
