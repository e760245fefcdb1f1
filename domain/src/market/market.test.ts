import { DAY_MS } from '../dates';

import { listingAsTyped, listingSchema, listingState, mayRenew } from '.';

const typed = {
  market: 'produce',
  title: 'Lúa OM18',
  unit: 'tonne',
  quantity: '2,5',
  price: '10.500',
  province: '92',
  description: '',
};
const read = changes => listingSchema.safeParse({ ...typed, ...changes });

test('a decimal comma and a grouping dot survive saving, reopening and saving', () => {
  const saved = read({}).data;
  expect(saved).toMatchObject({ quantity: 2.5, price: 10_500 });
  expect(read(listingAsTyped(saved)).data).toEqual(saved);
});

test.each([0.01, 1.125, 1250, 12.345, 100_000_000])(
  'a quantity of %s reopens unchanged',
  quantity => {
    expect(read(listingAsTyped({ ...read({}).data, quantity })).data.quantity).toBe(
      quantity,
    );
  },
);

test('a blank price is negotiable, and stays so on reopening', () => {
  const saved = read({ price: ' ' }).data;
  expect(saved.price).toBeNull();
  expect(read(listingAsTyped(saved)).data.price).toBeNull();
});

test.each([
  [{ price: '10.5' }, 'validation.wholeDong'],
  [{ price: '0' }, 'market.fault.priceTooLow'],
  [{ price: '7' }, 'market.fault.priceTooLow'],
  [{ price: '99.000.000.000' }, 'validation.outOfRange'],
  [{ quantity: '0' }, 'validation.outOfRange'],
  [{ quantity: '1.250' }, 'validation.ambiguousNumber'],
  [{ title: 'Bệnh'.normalize('NFD') }, 'validation.tooShort'],
])('%j is refused with %s', (changes, key) => {
  expect(read(changes).error.issues.map(issue => issue.message)).toEqual([
    expect.stringContaining(key),
  ]);
});

test.each([
  [0, {}, 'active', false],
  [6.99, {}, 'active', false],
  [7, {}, 'active', true],
  [57, {}, 'expiring', true],
  [60, {}, 'expired', true],
  [61, { status: 'removed' }, 'expired', true],
  [1, { status: 'sold' }, 'sold', true],
  [61, { hidden: true }, 'hidden', false],
])('after %s days, %j is %s and renewable: %s', (days, fields, state, isRenewable) => {
  const listing = { status: 'active', hidden: false, renewedAt: 0, ...fields };
  expect(listingState(listing, days * DAY_MS)).toBe(state);
  expect(mayRenew(listing, days * DAY_MS)).toBe(isRenewable);
});
