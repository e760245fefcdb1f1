import {
  callWrite,
  changeDoc,
  createDoc,
  currentMember,
  patchRow,
  patchValue,
  putValue,
  refreshSources,
  removeDoc,
  serverTime,
} from '@/api';

import { listingList, listingSearch, listingSource, myListings } from './sources';

import type { Listing, ListingContent, RenewListing } from '@duocmua/domain/market';

/** A change may move a listing into or out of any market list, so those are read again. */
async function showChange(id: string, changes: Partial<Listing>): Promise<void> {
  const cover = changes.photoUrls && { photoUrl: changes.photoUrls[0] ?? null };
  await Promise.all([
    patchValue(listingSource, id, listing => listing && { ...listing, ...changes }),
    patchRow(myListings, id, row => ({ ...row, ...changes, ...cover })),
  ]);
  refreshSources(listingList, listingSearch);
}

export async function postListing(id: string, content: ListingContent): Promise<void> {
  const seller = currentMember();
  const fixed = {
    sellerId: seller.id,
    sellerName: seller.displayName,
    sellerAvatarUrl: seller.avatarUrl,
    status: 'active',
    hidden: false,
    hiddenReason: null,
  } as const;
  await createDoc(`listings/${id}`, content, {
    ...fixed,
    createdAt: serverTime(),
    renewedAt: serverTime(),
  });
  const now = Date.now();
  await putValue(listingSource, id, {
    id,
    ...content,
    ...fixed,
    createdAt: now,
    renewedAt: now,
  });
  refreshSources(listingList, listingSearch, myListings);
}

export async function editListing(id: string, content: ListingContent): Promise<void> {
  await changeDoc(`listings/${id}`, content);
  await showChange(id, content);
}

export async function markSold(id: string): Promise<void> {
  await changeDoc(`listings/${id}`, { status: 'sold' });
  await showChange(id, { status: 'sold' });
}

export async function renewListing(id: string): Promise<RenewListing['output']> {
  const renewed = await callWrite<RenewListing>('renewListing', { id });
  await showChange(id, renewed);
  return renewed;
}

export async function dropFromLists(id: string): Promise<void> {
  const drop = (): null => null;
  await Promise.all([
    patchRow(listingList, id, drop),
    patchRow(listingSearch, id, drop),
    patchRow(myListings, id, drop),
  ]);
}

export async function deleteListing(id: string): Promise<void> {
  await removeDoc(`listings/${id}`);
  await Promise.all([dropFromLists(id), putValue(listingSource, id, null)]);
}
