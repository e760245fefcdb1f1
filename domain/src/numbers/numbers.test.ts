import fc from 'fast-check';

import { readFault } from '../faults';

import {
  decimalAsTyped,
  formatMoney,
  formatNumber,
  formatSigned,
  parseDecimal,
  parseMoney,
  parseMoneyRange,
} from '.';

const outcome = result =>
  result.ok ? result.value : readFault(result.fault).key.split('.')[1];

test.each([
  ['10.500', 10500],
  ['10,500', 10500],
  ['10\u00a0500', 10500],
  [' 10500 ', 10500],
  ['10.500đ', 10500],
  ['10.500 Đồng', 10500],
  ['62.000 VNĐ', 62000],
  ['₫10,500.00', 10500],
  ['10500.0', 10500],
  ['1.100.000', 1100000],
  ['95k', 95000],
  ['95 nghìn', 95000],
  ['10k5', 10500],
  ['1tr2', 1200000],
  ['1,2tr', 1200000],
  ['1tr05', 1050000],
  ['1 triệu rưỡi', 1500000],
  ['1,2 tỷ đồng', 1200000000],
  ['10.5', 'wholeDong'],
  ['10.00', 'wholeDong'],
  ['10.500,5', 'wholeDong'],
  ['1.200k', 'ambiguousNumber'],
  ['9xk', 'notMoney'],
  ['thỏa thuận', 'notMoney'],
  ['-500', 'notMoney'],
  ['1e5', 'notMoney'],
  ['1.49000E+05', 149000],
  ['1.49E+05', 'notMoney'],
  ['7.600 7.700', 'notMoney'],
  ['9'.repeat(30), 'notMoney'],
  ['', 'required'],
])('money %p gives %p', (typed, expected) => {
  expect(outcome(parseMoney(typed))).toBe(expected);
});

test.each([
  ['5.900 - 6.000', 5900, 6000],
  ['7.000 –-7.500', 7000, 7500],
  ['từ 610.000 đến 660.000đ', 610000, 660000],
  ['98.000 -> 130.000', 98000, 130000],
  ['55-60k', 55000, 60000],
  ['950k - 1tr1', 950000, 1100000],
  ['95k', 95000, 95000],
])('the range %p runs from %p to %p', (typed, low, high) => {
  expect(outcome(parseMoneyRange(typed))).toEqual({ low, high });
});

test('a range that runs backwards is refused', () => {
  expect(outcome(parseMoneyRange('6.000 - 5.900'))).toBe('rangeOrder');
});

test.each([
  ['2,5', 2.5],
  ['12,5', 12.5],
  ['12.5', 12.5],
  [',5', 0.5],
  ['12,', 12],
  ['0,125', 0.125],
  ['1 250', 1250],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250.000', 1250000],
  ['1,250', 'ambiguousNumber'],
  ['1.250', 'ambiguousNumber'],
  ['1,2,3', 'notANumber'],
  [',', 'notANumber'],
])('the quantity %p gives %p', (typed, expected) => {
  expect(outcome(parseDecimal(typed))).toBe(expected);
});

test('an ambiguous quantity names both readings', () => {
  expect(readFault(parseDecimal('1,250').fault).values).toMatchObject({
    whole: '1250',
    decimal: '1,25',
  });
});

test('a saved value reads back unchanged when its form is reopened', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('vi', 'en'), (n, language) => {
      expect(parseMoney(formatNumber(n, language)).value).toBe(n);
      expect(parseMoney(formatMoney(n, language)).value).toBe(n);
      expect(parseDecimal(decimalAsTyped((n % 1e7) / 1000)).value).toBe((n % 1e7) / 1000);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a change carries its sign, unless it rounds to nothing', () => {
  expect([500, -1500, 0, -0.01].map(n => formatSigned(n, 'vi'))).toEqual([
    '+500',
    '−1.500',
    '0',
    '0',
  ]);
  expect(formatNumber(1234.5, 'en', 2)).toBe('1,234.5');
});

test.each(['1500.000', '1500,000đ', '1.500,000'])(
  '%s is not read as 1,500 đồng',
  text => {
    const values = JSON.stringify({ text, whole: '1500000', decimal: '1500' });
    expect(parseMoney(text)).toEqual({
      ok: false,
      fault: `validation.ambiguousNumber ${values}`,
    });
  },
);
