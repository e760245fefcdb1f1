export { listingAsTyped, listingSchema, marketField } from './form';
export { LISTING_UNITS, MARKET_LIMITS, MARKETS, toListingRow } from './listing';
export type {
  Listing,
  ListingContent,
  ListingRow,
  ListingUnit,
  ListListings,
  ListMyListings,
  MarketId,
  RenewListing,
} from './listing';
export { LISTING_SEARCH } from './search';
export {
  expiresAt,
  isOnSale,
  LISTING_LIFE_MS,
  LISTING_WARNING_MS,
  listingState,
  mayRenew,
  renewableAt,
} from './states';
export type { ListingState } from './states';
