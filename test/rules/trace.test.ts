import { assertFails } from '@firebase/rules-unit-testing';
import { collection, getDocs, orderBy, query, where } from 'firebase/firestore';

import { setUpRules, THEMSELVES } from '../support/rules';
import { RICE } from '../support/trace';

const rules = setUpRules();

rules.table('batches', {
  doc: owner => ({
    ...RICE,
    code: 'ABCDE23456',
    producerId: owner.id,
    createdAt: new Date(),
  }),
  list: owner => [where('producerId', '==', owner.id), orderBy('createdAt', 'desc')],
  allow: { get: THEMSELVES, list: THEMSELVES },
});

rules.table('events', {
  doc: owner => ({ producerId: owner.id, events: [], corrections: [] }),
  list: owner => [where('producerId', '==', owner.id)],
  allow: {},
});

test('nobody lists batches by code, or those of former members', async () => {
  for (const person of [null, await rules.member({ roles: ['farmer', 'editor'] })]) {
    const batches = collection(rules.as(person), 'batches');
    await assertFails(getDocs(query(batches, where('code', '>=', 'A'))));
    await assertFails(getDocs(query(batches, where('producerId', '==', null))));
  }
});
