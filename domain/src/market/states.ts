import { DAY_MS } from '../dates';

import { MARKET_LIMITS } from './listing';

import type { Listing } from './listing';

export type ListingState = 'active' | 'expiring' | 'expired' | 'sold' | 'hidden';

type Standing = Pick<Listing, 'status' | 'hidden' | 'renewedAt'>;

export const LISTING_LIFE_MS = MARKET_LIMITS.lifeDays * DAY_MS;
export const LISTING_WARNING_MS = MARKET_LIMITS.warningDays * DAY_MS;

export function expiresAt({ renewedAt }: Standing): number {
  return renewedAt + LISTING_LIFE_MS;
}

export function renewableAt({ renewedAt }: Standing): number {
  return renewedAt + MARKET_LIMITS.renewAfterDays * DAY_MS;
}

/** Judged by the clock, so it is right before the daily job has run. */
export function listingState(listing: Standing, now: number): ListingState {
  const left = expiresAt(listing) - now;
  if (listing.hidden) {
    return 'hidden';
  }
  if (listing.status === 'sold') {
    return 'sold';
  }
  if (listing.status === 'removed' || left <= 0) {
    return 'expired';
  }
  return left <= LISTING_WARNING_MS ? 'expiring' : 'active';
}

export function isOnSale(listing: Standing, now: number): boolean {
  return ['active', 'expiring'].includes(listingState(listing, now));
}

export function mayRenew(listing: Standing, now: number): boolean {
  return !listing.hidden && (listing.status !== 'active' || now >= renewableAt(listing));
}
