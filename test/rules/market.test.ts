import { CHAT_LIMITS } from '@duocmua/domain/chat';
import { LISTING_UNITS, MARKET_LIMITS, MARKETS } from '@duocmua/domain/market';
import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { listingBy, messageFrom, OFFER, threadOf } from '../support/market';
import { newMember } from '../support/members';
import { ANY_OWNER, setUpRules, SIGNED_IN } from '../support/rules';
import { uniqueId } from '../support/unique';

const rules = setUpRules();
const partner = newMember();

const passes = request =>
  request.then(
    () => true,
    () => false,
  );

rules.table('listings', {
  doc: owner => listingBy(owner, {}, serverTimestamp()),
  change: () => ({ ...OFFER, price: null, status: 'sold' }),
  allow: {
    get: SIGNED_IN.filter(person => person !== 'deleted'),
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
  forged: [
    { sellerId: 'other' },
    { sellerName: 'Người khác' },
    { status: 'removed' },
    { hidden: true },
    { hiddenReason: 'spam' },
    { renewedAt: new Date(2100, 0) },
    { createdAt: new Date(2100, 0) },
    { price: 0 },
    { price: 6800.5 },
    { quantity: 0 },
    { market: 'cars' },
    { unit: 'ounce' },
    { province: '99' },
  ],
  lengths: {
    title: MARKET_LIMITS.title,
    description: MARKET_LIMITS.description,
    photoUrls: { min: 0, max: MARKET_LIMITS.photos, item: at => `https://p/${at}.jpg` },
  },
  ranges: { price: MARKET_LIMITS.price, quantity: MARKET_LIMITS.quantity },
});

for (const field of ['memberIds', 'unreadIds']) {
  rules.table(`threads by ${field}`, {
    path: (_owner, id) => `threads/${id}`,
    doc: owner => threadOf(partner, owner, { unreadIds: [owner.id] }),
    list: owner => [where(field, 'array-contains', owner.id)],
    allow: { get: ANY_OWNER, list: ANY_OWNER },
  });
}

rules.table('threads/t/messages', {
  given: owner => ({ 'threads/t': threadOf(owner, partner) }),
  doc: owner => messageFrom(owner, partner, serverTimestamp()),
  allow: { get: ANY_OWNER, list: ANY_OWNER, create: ['owner'] },
  forged: [
    { fromId: partner.id },
    { toId: 'stranger' },
    { listingId: 'another' },
    { sentAt: new Date(2100, 0) },
  ],
  lengths: { text: CHAT_LIMITS.text },
});

test('the rules know every market and unit', async () => {
  const seller = await rules.member();
  const choices = [
    ...MARKETS.map(market => ({ market })),
    ...LISTING_UNITS.map(unit => ({ unit })),
  ];
  for (const choice of choices) {
    const listing = listingBy(seller, choice, serverTimestamp());
    expect(
      await passes(setDoc(doc(rules.as(seller), 'listings', uniqueId()), listing)),
    ).toBe(true);
  }
});

test.each([
  [{ status: 'sold' }, { status: 'active' }],
  [{ status: 'removed' }, { status: 'active' }],
  [
    { hidden: true, hiddenReason: 'scam' },
    { hidden: false, hiddenReason: null },
  ],
  [{}, { renewedAt: serverTimestamp() }],
])('a seller can’t turn %j into %j', async (stored, change) => {
  const seller = await rules.member();
  await rules.given({ 'listings/l': listingBy(seller, stored) });
  expect(await passes(updateDoc(doc(rules.as(seller), 'listings/l'), change))).toBe(
    false,
  );
});

test('a hidden listing is read by its seller and editors alone', async () => {
  const people = [
    await rules.member(),
    await rules.member({ roles: ['farmer', 'editor'] }),
    await rules.member(),
  ];
  await rules.given({ 'listings/l': listingBy(people[0], { hidden: true }) });
  const reads = people.map(person => passes(getDoc(doc(rules.as(person), 'listings/l'))));
  expect(await Promise.all(reads)).toEqual([true, true, false]);
});

describe('between a buyer and a seller', () => {
  let buyer, seller;
  const sends = (from, to) =>
    passes(
      setDoc(
        doc(rules.as(from), 'threads/t/messages', uniqueId()),
        messageFrom(from, to, serverTimestamp()),
      ),
    );
  const bothWays = async () => [await sends(buyer, seller), await sends(seller, buyer)];

  beforeEach(async () => {
    [buyer, seller] = [await rules.member(), await rules.member()];
    await rules.given({ 'threads/t': threadOf(buyer, seller) });
  });

  test('both write, though the listing is gone', async () => {
    expect(await bothWays()).toEqual([true, true]);
  });

  test('a thread with no message is closed to the seller', async () => {
    await rules.given({ 'threads/t': threadOf(buyer, seller, { memberIds: [] }) });
    expect(await passes(getDoc(doc(rules.as(seller), 'threads/t')))).toBe(false);
    expect(await bothWays()).toEqual([true, false]);
  });

  test('a block stops messages both ways', async () => {
    await rules.given({ [`blocks/${seller.id}_${buyer.id}`]: { userId: seller.id } });
    expect(await bothWays()).toEqual([false, false]);
  });

  test('a former member’s thread is read, and not written to', async () => {
    await rules.given({
      'threads/t': threadOf(buyer, seller, { buyerId: null, memberIds: [seller.id] }),
    });
    expect(await passes(getDoc(doc(rules.as(seller), 'threads/t')))).toBe(true);
    expect([await sends(seller, buyer), await sends(seller, { id: null })]).toEqual([
      false,
      false,
    ]);
  });
});
