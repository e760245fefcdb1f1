import { DOCUMENT_ID } from '../core';

import { AUDIT_LOG } from './audit';
import { FLOOD_COUNTS } from './flood';
import { MEMBER_NAMES } from './names';
import { USED_IDS } from './usedIds';

import type { Holding } from '../core';

export const holdings: Holding[] = [
  {
    collection: 'reports',
    links: [{ user: 'reporterId', exported: true, purge: 'delete' }],
  },
  {
    collection: 'reportedPosts',
    links: [
      {
        user: 'authorId',
        exported: true,
        purge: { blank: [] },
        copies: { name: 'authorName', avatar: 'authorAvatarUrl' },
        photos: ['photoUrls'],
      },
    ],
  },
  {
    collection: 'blocks',
    links: [
      { user: 'userId', exported: true, purge: 'delete' },
      {
        user: 'blockedId',
        exported: false,
        purge: 'delete',
        copies: { name: 'blockedName', avatar: 'blockedAvatarUrl' },
      },
    ],
  },
  {
    collection: AUDIT_LOG,
    links: [
      // An entry names the editor. The member's own notices say the same without that.
      {
        user: 'userId',
        exported: false,
        purge: { blank: ['subject'] },
        copies: { name: 'userName' },
      },
      {
        user: 'editorId',
        exported: ['action', 'editorId', 'editorName', 'createdAt'],
        purge: { blank: [] },
        copies: { name: 'editorName' },
      },
    ],
  },
  {
    collection: MEMBER_NAMES,
    links: [{ user: DOCUMENT_ID, exported: true, purge: 'delete' }],
  },
  { collection: FLOOD_COUNTS, links: [] },
  { collection: USED_IDS, links: [] },
];
