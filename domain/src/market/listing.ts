import type { Call } from '../calls';

export const MARKETS = ['supplies', 'wholesale', 'produce', 'producers'] as const;

export type MarketId = (typeof MARKETS)[number];

export const LISTING_UNITS = [
  'kg',
  'tonne',
  'sack',
  'litre',
  'bottle',
  'plant',
  'fruit',
  'piece',
  'cong',
  'hectare',
] as const;

export type ListingUnit = (typeof LISTING_UNITS)[number];

export const MARKET_LIMITS = {
  title: { min: 5, max: 120 },
  description: { min: 0, max: 3000 },
  price: { min: 100, max: 10_000_000_000 },
  quantity: { min: 0.01, max: 100_000_000 },
  photos: 6,
  pageSize: 20,
  lifeDays: 60,
  warningDays: 3,
  /** Renewing lifts a listing to the top, so it must have stood this long first. */
  renewAfterDays: 7,
} as const;

/** What the seller writes. */
export type ListingContent = {
  market: MarketId;
  title: string;
  description: string;
  /** Whole đồng for one unit. Null where it is negotiable. */
  price: number | null;
  unit: ListingUnit;
  quantity: number;
  province: string;
  photoUrls: string[];
};

/** `listings/{id}`. */
export type Listing = ListingContent & {
  id: string;
  sellerId: string;
  sellerName: string;
  sellerAvatarUrl: string | null;
  /** `removed` means expired. One that an editor removes is deleted. */
  status: 'active' | 'sold' | 'removed';
  hidden: boolean;
  hiddenReason: string | null;
  createdAt: number;
  renewedAt: number;
};

/** A listing as lists carry it. */
export type ListingRow = Pick<
  Listing,
  | 'id'
  | 'sellerId'
  | 'market'
  | 'title'
  | 'price'
  | 'unit'
  | 'quantity'
  | 'province'
  | 'status'
  | 'hidden'
  | 'renewedAt'
> & { photoUrl: string | null };

type RowPage = { rows: ListingRow[]; next: string | null };

export type ListListings = Call<
  'listListings',
  { market: MarketId; province: string | null; cursor: string | null },
  RowPage
>;

export type ListMyListings = Call<'listMyListings', { cursor: string | null }, RowPage>;

export type RenewListing = Call<
  'renewListing',
  { id: string },
  Pick<Listing, 'status' | 'renewedAt'>
>;

export function toListingRow(listing: Listing): ListingRow {
  const { id, sellerId, market, title, price, unit, quantity, province } = listing;
  const { status, hidden, renewedAt, photoUrls } = listing;
  const offer = { market, title, price, unit, quantity, province };
  return {
    id,
    sellerId,
    ...offer,
    status,
    hidden,
    renewedAt,
    photoUrl: photoUrls[0] ?? null,
  };
}
