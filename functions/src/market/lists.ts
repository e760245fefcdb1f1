import {
  LISTING_LIFE_MS,
  MARKET_LIMITS,
  marketField,
  toListingRow,
} from '@duocmua/domain/market';
import { provinceField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, cursorField, latestPage } from '../core';

import type { ListListings, ListMyListings } from '@duocmua/domain/market';

const BROWSING = { max: 120, per: 'minute' } as const;

const PAGING = { order: 'renewedAt', size: MARKET_LIMITS.pageSize };

/** A function, so that rows leave out the description and the server's clock judges expiry. */
export const listListings = callable<ListListings>({
  name: 'listListings',
  access: 'member',
  evenIfRestricted: true,
  limit: BROWSING,
  input: z.object({
    market: marketField,
    province: provinceField.nullable(),
    cursor: cursorField,
  }),
  handle({ market, province, cursor }, { db, clock }) {
    const onSale = db
      .collection('listings')
      .where('market', '==', market)
      .where('status', '==', 'active')
      .where('hidden', '==', false)
      .where('renewedAt', '>', new Date(clock.now() - LISTING_LIFE_MS));
    const query = province ? onSale.where('province', '==', province) : onSale;
    return latestPage(query, { ...PAGING, cursor }, toListingRow);
  },
});

export const listMyListings = callable<ListMyListings>({
  name: 'listMyListings',
  access: 'member',
  evenIfRestricted: true,
  limit: BROWSING,
  input: z.object({ cursor: cursorField }),
  handle({ cursor }, { db, uid }) {
    const own = db.collection('listings').where('sellerId', '==', uid);
    return latestPage(own, { ...PAGING, cursor }, toListingRow);
  },
});
