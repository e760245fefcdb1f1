import { markThreadRead } from './markThreadRead';
import { openThread } from './openThread';
import { messageWritten, threadWritten } from './triggers';

import type { Feature, PersonLink } from '../core';
import type { Side } from '@duocmua/domain/chat';

export { newThread, threadIdOf } from './newThread';
export { tally } from './tally';

function party(side: Side): PersonLink {
  return {
    user: `${side}Id`,
    // A seller's file would otherwise name those who opened a thread and never wrote.
    exported: side === 'buyer',
    purge: { blank: [], pullFrom: ['memberIds', 'unreadIds'] },
    copies: { name: `${side}Name`, avatar: `${side}AvatarUrl` },
  };
}

export const chat: Feature = {
  callables: [openThread, markThreadRead],
  triggers: { messageWritten, threadWritten },
  holdings: [
    // Threads come first: once one has lost a member, the rules let no new message in.
    { collection: 'threads', links: [party('buyer'), party('seller')] },
    {
      collection: 'messages',
      isSubcollection: true,
      links: ['fromId', 'toId'].map(user => ({
        user,
        exported: true,
        purge: { blank: [] },
      })),
    },
  ],
};
