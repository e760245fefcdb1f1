import { latestRow, quoteOf } from '../prices';

import { lastSheet, readSheet } from '.';

const row = (item, recordedOn) =>
  latestRow({
    category: 'fertilizer',
    item,
    unit: 'kg',
    regionCode: 'mekong',
    points: [{ ...quoteOf(10_000, 11_000), recordedOn, source: 'Ô Môn' }],
  });
const [urea, dap, potash, sa] = [
  row('urea', '2026-12-20'),
  row('dap', '2026-12-19'),
  row('potash', '2026-12-13'),
  row('sa', '2026-12-12'),
];
const changes = { recordedOn: '2027-01-08', source: null };

test('the last sheet leaves out what was already old when it was published', () => {
  expect(lastSheet([urea, dap, potash, sa])).toEqual([urea, dap, potash]);
});

test('a row keeps its price, takes a retyped one, or is left out when cleared', () => {
  const edits = { [dap.id]: '24k', [potash.id]: ' ' };
  expect(readSheet([urea, dap, potash], { ...changes, edits }).records).toMatchObject([
    {
      item: 'urea',
      price: 10_500,
      low: 10_000,
      recordedOn: '2027-01-08',
      source: 'Ô Môn',
    },
    { item: 'dap', price: 24_000, low: null, high: null, recordedOn: '2027-01-08' },
  ]);
});

test('one unreadable price holds back the sheet', () => {
  expect(
    readSheet([urea, dap], { ...changes, edits: { [dap.id]: '24.5' } }),
  ).toMatchObject({ records: [], faults: [{ item: 'dap', regionCode: 'mekong' }] });
});
