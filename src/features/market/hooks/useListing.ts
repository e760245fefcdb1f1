import { toListingRow } from '@duocmua/domain/market';
import { useEffect } from 'react';

import { useLocal, useRead } from '@/api';

import { dropFromLists } from '../services/listings';
import { listingSource, openedListing } from '../services/sources';

import type { ReadState } from '@/types/loading';
import type { Listing, ListingRow } from '@duocmua/domain/market';

/** `row` is known first, from the list that was tapped. */
export type ListingRead = ReadState<Listing | null> & { row: ListingRow | null };

export function useListing(id: string): ListingRead {
  const read = useRead(listingSource, id);
  const opened = useLocal(openedListing);
  const isGone = read.data === null;

  useEffect(() => {
    if (isGone) {
      dropFromLists(id);
    }
  }, [isGone, id]);

  const tapped = !isGone && opened?.id === id ? opened : null;
  return { ...read, row: read.data ? toListingRow(read.data) : tapped };
}
