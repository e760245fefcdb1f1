import { expireListings } from './expireListings';
import { listingWritten } from './listingWritten';
import { listListings, listMyListings } from './lists';
import { renewListing } from './renewListing';

import type { Feature } from '../core';

export const market: Feature = {
  callables: [listListings, listMyListings, renewListing],
  triggers: { listingWritten },
  jobs: { expireListings },
  holdings: [
    {
      collection: 'listings',
      links: [
        {
          user: 'sellerId',
          exported: true,
          // Nobody can buy from a former member.
          purge: 'delete',
          copies: { name: 'sellerName', avatar: 'sellerAvatarUrl' },
          photos: ['photoUrls'],
        },
      ],
    },
  ],
};
