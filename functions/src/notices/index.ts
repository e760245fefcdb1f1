import { markNoticesRead } from './markNoticesRead';
import { sweepNotices } from './sweepNotices';

import type { Feature } from '../core';

export { notify } from './notify';
export { withdrawNotices } from './withdrawNotices';

export const notices: Feature = {
  callables: [markNoticesRead],
  jobs: { sweepNotices },
  holdings: [
    {
      collection: 'notices',
      links: [
        { user: 'userId', exported: true, purge: 'delete' },
        {
          user: 'actorId',
          exported: false,
          purge: { blank: [] },
          copies: { name: 'actorName' },
        },
      ],
    },
  ],
};
