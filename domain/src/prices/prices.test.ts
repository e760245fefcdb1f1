import fc from 'fast-check';

import { shiftDay } from '../dates';
import { readFault } from '../faults';
import { foldText } from '../text';

import {
  biggestMovers,
  CATALOGUE,
  changeOf,
  CHART_SECTIONS,
  chartScale,
  correctionSchema,
  formatQuote,
  historyRows,
  isSeriesId,
  isStale,
  itemResolver,
  keptPoints,
  latestRow,
  mergeRecords,
  PRICE_LIMITS,
  quoteOf,
  searchRows,
  seriesIdOf,
} from '.';
import { itemId } from './ids';

const TODAY = '2027-01-08';
const UREA = { category: 'fertilizer', item: 'urea', unit: 'kg', regionCode: 'mekong' };

const point = (age, price) => ({
  ...quoteOf(price, price),
  recordedOn: shiftDay(TODAY, -age),
  source: 'Ô Môn',
});
const row = (item, ...points) => latestRow({ ...UREA, item, points });

test('every name in the catalogue means its own item alone, with or without marks', () => {
  const names = CATALOGUE.flatMap(({ category, item: id, spellings }) =>
    [...spellings, ...spellings.map(foldText)].map(item => ({ category, item, id })),
  );
  const resolve = itemResolver([], names);
  expect(names.filter(name => resolve(name).value !== name.id)).toEqual([]);
});

test('an id tells apart what a name tells apart, and nothing else', () => {
  const different = [
    'dua',
    'dưa',
    'dừa',
    'dứa',
    'đua',
    'Mít >9kg',
    'Mít <9kg',
    'Loại A',
    'Loại A+',
  ];
  expect(new Set(different.map(itemId)).size).toBe(different.length);
  expect(new Set(['Ri6 Hòa Lộc', 'RI 6 - hoà lộc'].map(itemId)).size).toBe(1);
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 30 }), item =>
      isSeriesId(seriesIdOf({ ...UREA, item })),
    ),
    { seed: 5 },
  );
});

test('the change is from the record before, and there is none for a first record', () => {
  expect(changeOf(row('urea', point(400, 10_000), point(0, 10_500)))).toEqual({
    amount: 500,
    percent: 5,
  });
  expect(changeOf(row('urea', point(0, 10_500)))).toBeNull();
});

test('a price is old after a week', () => {
  expect([7, 8].map(age => isStale(point(age, 100), TODAY))).toEqual([false, true]);
});

test('a history shows 90 days, and the first of them still has its change', () => {
  const points = keptPoints([
    point(200, 800),
    point(90, 900),
    point(89, 1000),
    point(0, 950),
  ]);
  expect(points).toHaveLength(3);
  expect(historyRows({ ...UREA, points }).map(shown => changeOf(shown).amount)).toEqual([
    -50, 100,
  ]);
});

test('movers go by percent either way, without old, flat or first prices', () => {
  const rows = [
    row('dap', point(1, 1_000_000), point(0, 1_020_000)),
    row('urea', point(1, 10_000), point(0, 9_000)),
    row('sa', point(20, 5_000), point(10, 9_000)),
    row('potash', point(1, 5_000), point(0, 5_000)),
    row('npk16168', point(0, 5_000)),
  ];
  expect(biggestMovers(rows, TODAY, 4).map(({ item }) => item)).toEqual(['urea', 'dap']);
});

test.each([
  ['lua om', ['paddyOm5451', 'paddyOm18']],
  ['OM5451', ['paddyOm5451']],
  ['dam ca mau', ['ureaCaMau']],
  ['khoai mi', ['cassavaFresh']],
  ['coff', ['coffeeRobusta']],
  ['dứa', ['Dứa', 'coconutDry', 'coconutXiem']],
])('searching for %p finds %p', (text, items) => {
  const rows = [...CATALOGUE, { category: 'produce', item: 'Dứa' }];
  expect(searchRows(rows, text).map(({ item }) => item)).toEqual(items);
});

test.each([
  ['a rise of 30%', point(0, 13_000), []],
  ['a rise of more', point(0, 13_001), ['jump']],
  ['a fall of more', point(0, 6_999), ['jump']],
  ['a backdated price far from the next', point(9, 1_000), ['jump']],
  ['another price for a published day', point(5, 10_100), ['replaces']],
  ['another source for it', { ...point(5, 10_000), source: 'Cờ Đỏ' }, ['replaces']],
  ['the same record again', point(5, 10_000), []],
])('%s asks to confirm what it should', (_, added, kinds) => {
  const { concerns } = mergeRecords([point(5, 10_000)], [{ ...UREA, ...added }]);
  expect(concerns.map(({ kind }) => kind)).toEqual(kinds);
});

test.each(['vi', 'en'])(
  'a price reopened in %s and saved unchanged stays the same',
  language => {
    const save = price => correctionSchema.safeParse({ price, source: 'Ô Môn' });
    expect(save('10.500').data.price.price).toBe(10_500);
    for (const quote of [quoteOf(10_500, 10_500), quoteOf(380, 1_450)]) {
      expect(save(formatQuote(quote, language)).data.price).toEqual(quote);
    }
    expect(readFault(save('10.5').error.issues[0].message).key).toBe(
      'validation.wholeDong',
    );
  },
);

test('the chart’s axis holds every price, in whole steps', () => {
  const price = fc.integer(PRICE_LIMITS.price);
  fc.assert(
    fc.property(price, fc.oneof(fc.nat(2000), price), (lowest, span) => {
      const { floor, step } = chartScale(lowest, lowest + span);
      expect(Number.isInteger(step)).toBe(true);
      expect(floor).toBeLessThan(lowest);
      expect(floor + step * CHART_SECTIONS).toBeGreaterThanOrEqual(lowest + span);
    }),
    { seed: 6, numRuns: 2000 },
  );
});
