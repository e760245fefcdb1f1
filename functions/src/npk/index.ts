import type { Feature } from '../core';

export const npk: Feature = {
  holdings: [
    { collection: 'mixes', links: [{ user: 'userId', exported: true, purge: 'delete' }] },
  ],
};
