import { DOCUMENT_ID } from '../core';

import { accountWritten } from './accountWritten';
import { openAccount } from './openAccount';
import { linkReferral } from './referrals';

import type { Feature } from '../core';

export { ensureAccount } from './openAccount';
export { setRoles } from './roles';

export const accounts: Feature = {
  callables: [openAccount, linkReferral],
  triggers: { accountWritten },
  holdings: [
    {
      collection: 'users',
      links: [
        { user: DOCUMENT_ID, exported: true, purge: 'delete', photos: ['avatarUrl'] },
        { user: 'referredBy', exported: false, purge: { blank: [] } },
      ],
    },
    {
      collection: 'referralCodes',
      links: [{ user: 'userId', exported: true, purge: 'delete' }],
    },
    {
      collection: 'referrals',
      links: [
        { user: 'referrerId', exported: true, purge: 'delete' },
        {
          user: 'referredId',
          exported: true,
          purge: { blank: [] },
          copies: { name: 'displayName' },
        },
      ],
    },
  ],
};
