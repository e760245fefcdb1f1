import { LISTING_SEARCH } from '@duocmua/domain/market';

import { call, defineSource, fetchById } from '@/api';
import { defineSearch } from '@/features/search';

import type { LocalValue } from '@/api';
import type {
  Listing,
  ListingRow,
  ListListings,
  ListMyListings,
} from '@duocmua/domain/market';

export const listingList = defineSource({
  name: 'listings',
  scope: 'personal',
  keep: 8,
  fetch: (filter: Omit<ListListings['input'], 'cursor'>, cursor) =>
    call<ListListings>('listListings', { ...filter, cursor }),
});

export const listingSearch = defineSearch(LISTING_SEARCH);

export const myListings = defineSource({
  name: 'myListings',
  scope: 'personal',
  fetch: (_args: null, cursor) => call<ListMyListings>('listMyListings', { cursor }),
});

export const listingSource = defineSource({
  name: 'listing',
  scope: 'personal',
  fetch: (id: string) => fetchById<Listing>('listings', id),
});

/** The row last tapped, which stands in for its listing until the rest comes. */
export const openedListing: LocalValue<ListingRow | null> = {
  name: 'openedListing',
  scope: 'personal',
  initial: null,
};

/** The market and province that the member last looked at. */
export const marketChoice: LocalValue<Omit<ListListings['input'], 'cursor'>> = {
  name: 'marketChoice',
  scope: 'personal',
  initial: { market: 'supplies', province: null },
};
