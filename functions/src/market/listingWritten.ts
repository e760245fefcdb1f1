import { LISTING_SEARCH } from '@duocmua/domain/market';

import { fromSnapshot, trigger } from '../core';
import { removePhotos } from '../photos';
import { reindex } from '../search';

import type { Listing } from '@duocmua/domain/market';

export const listingWritten = trigger<Listing>(
  'listings/{id}',
  async (written, context) => {
    const { before, after } = written;
    await reindex(context, LISTING_SEARCH, written);
    if (before?.photoUrls.some(url => !after?.photoUrls.includes(url))) {
      // A late event must spare whatever the listing shows by now.
      const current = fromSnapshot<Listing>(
        await context.db.doc(`listings/${before.id}`).get(),
      );
      await removePhotos(context, before.sellerId, before.photoUrls, {
        except: current?.photoUrls,
      });
    }
  },
);
