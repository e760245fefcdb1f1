import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { replyBy, topicBy } from '../support/forum';
import { listingBy } from '../support/market';
import { setUpRules } from '../support/rules';

const rules = setUpRules();
const now = { createdAt: serverTimestamp() };

test.each([
  ['topics', owner => topicBy(owner, now)],
  ['replies', owner => replyBy(owner, 'open', now)],
  ['listings', owner => listingBy(owner, {}, serverTimestamp())],
])(
  "%s take neither a deleted post's id nor one that the functions refuse",
  async (collection, postBy) => {
    const member = await rules.member();
    const post = id => setDoc(doc(rules.as(member), collection, id), postBy(member));
    await rules.given({
      'topics/open': { status: 'visible' },
      [`usedIds/${collection}_deleted`]: {},
    });
    await assertFails(post('deleted'));
    await assertFails(post('__odd'));
    await assertSucceeds(post('fresh'));
  },
);
