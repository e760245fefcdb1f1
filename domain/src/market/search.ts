import { provinceName } from '../places';

import { toListingRow } from './listing';
import { isOnSale } from './states';

import type { Listing, ListingRow } from './listing';
import type { Searchable } from '../search';

export const LISTING_SEARCH: Searchable<Listing, ListingRow> = {
  collection: 'listings',
  filters: ['market', 'province'],
  isListed: isOnSale,
  textsOf: ({ title, province, description }) => [
    title,
    provinceName(province),
    description,
  ],
  timeOf: listing => listing.renewedAt,
  toRow: toListingRow,
};
