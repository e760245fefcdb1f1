import { DAY_MS, HOUR_MS } from '@duocmua/domain/dates';
import { LISTING_LIFE_MS, LISTING_SEARCH } from '@duocmua/domain/market';

import { searchEntryOf } from '../../../functions/src/search';

import { seedChat } from './chats';
import { LISTINGS } from './listings';
import { drawGoods } from './pictures';

import type { SampleListing } from './listings';
import type { SeedContext, Seeder } from '../context';
import type { Listing } from '@duocmua/domain/market';

async function listingFrom(
  { people, random, now, photo }: SeedContext,
  { title, description, offer, pictures = [], ownSince }: SampleListing,
  place: number,
): Promise<Listing> {
  const [market, province, quantity, unit, price] = offer;
  const seller = ownSince ? people.farmer : random.pick(people.others);
  const age = ownSince
    ? ownSince * DAY_MS
    : Math.round(Math.sqrt(1 + 40 * place) * HOUR_MS);
  return {
    id: random.id(),
    sellerId: seller.id,
    sellerName: seller.displayName,
    sellerAvatarUrl: seller.avatarUrl,
    market,
    title,
    description,
    price,
    unit,
    quantity,
    province,
    photoUrls: await Promise.all(
      pictures.map(goods => photo(seller.id, drawGoods(goods, random))),
    ),
    status: age < LISTING_LIFE_MS ? 'active' : 'removed',
    hidden: false,
    hiddenReason: null,
    createdAt: now - age,
    renewedAt: now - age,
  };
}

export const seedMarket: Seeder = async context => {
  const { people, random, now, scale } = context;
  const documents: Record<string, object> = {};
  for (let place = 0; place < LISTINGS.length * scale; place += 1) {
    const sample = LISTINGS[place % LISTINGS.length];
    const listing = await listingFrom(context, sample, place);
    const { id, ...fields } = listing;
    const postedAt = new Date(listing.createdAt);
    documents[`listings/${id}`] = { ...fields, createdAt: postedAt, renewedAt: postedAt };
    Object.assign(documents, searchEntryOf(LISTING_SEARCH, listing, now));
    if (sample.chat) {
      const buyer = sample.ownSince ? random.pick(people.others) : people.farmer;
      await seedChat(context, listing, buyer, sample.chat);
    }
  }
  await context.setAll(documents);
};
