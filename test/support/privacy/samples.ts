import { bylineOf } from '@duocmua/domain/accounts';

import { BYLINE } from '../../../functions/src/core';

const link = {
  ...BYLINE,
  exported: true,
  purge: { blank: ['note', 'tags', 'price'], pullFrom: ['readers'] },
  photos: ['photoUrls'],
};

/** A made-up feature whose one collection uses every part of a link. */
export const samples = { holdings: [{ collection: 'samples', links: [link] }] };

export async function addSamples(server, member, count, fields = {}) {
  const batch = server.db.batch();
  for (let i = 0; i < count; i++) {
    batch.set(server.db.collection('samples').doc(), { ...bylineOf(member), ...fields });
  }
  await batch.commit();
}
