import { codeInAddress, parseBatchCode } from './codes';
import { checkEventDate, checkHarvestDate, parseInterval } from './schemas';

const BASE = 'https://duocmua.example/pages';
const outcome = parsed =>
  parsed.ok ? parsed.value : parsed.fault.match(/\w+(?= |$)/)[0];

test.each([
  ['abcde23456', 'ABCDE23456'],
  [' ABCDE\u00a023456\n', 'ABCDE23456'],
  ['abcde-23456', 'ABCDE23456'],
  [`${BASE}/t/ABCDE23456`, 'ABCDE23456'],
  [`${BASE}/t/ABCDE23456`.toUpperCase(), 'ABCDE23456'],
  ['duocmua.example/pages/t/abcde23456/labels?lang=en', 'ABCDE23456'],
  [`Xem nguồn gốc Gạo: (${BASE}/t/ABCDE23456?zarsrc=30).`, 'ABCDE23456'],
  ['duocmua://t/ABCDE23456', 'ABCDE23456'],
  ['', 'codeLength'],
  ['ABCDE2345', 'codeLength'],
  ['ABCDE2345O', 'strayLetter'],
  [`${BASE}/t/ABCDE`, 'brokenLink'],
  [`${BASE}/t/ABCDE23456 ${BASE}/t/ABCDE23457`, 'severalLinks'],
  ['https://other.example/pages/t/ABCDE23456', 'notOurs'],
  [`https://other.example/?to=${BASE}/t/ABCDE23456`, 'notOurs'],
])('typing %j gives %s', (typed, expected) => {
  expect(outcome(parseBatchCode(typed, BASE))).toBe(expected);
});

test('a QR code that only looks like a batch code is not ours', () => {
  expect(outcome(codeInAddress('ABCDE23456', BASE))).toBe('notOurs');
});

test.each([
  [' ', null],
  ['0', 0],
  ['14 ngày', 14],
  ['7-14', 'wholeDays'],
  ['1,5', 'wholeDays'],
])('the interval %j is %s', (typed, expected) => {
  expect(outcome(parseInterval(typed))).toBe(expected);
});

test('an event may be dated up to today in Vietnam, and a harvest ahead', () => {
  const now = Date.parse('2027-01-08T06:30+07:00');
  expect(outcome(checkEventDate('2027-01-08', now))).toBe('2027-01-08');
  expect(outcome(checkEventDate('2027-01-09', now))).toBe('futureEvent');
  expect(outcome(checkEventDate('1027-01-08', now))).toBe('farDate');
  expect(outcome(checkHarvestDate('2027-05-01', now))).toBe('2027-05-01');
  expect(outcome(checkHarvestDate('2207-05-01', now))).toBe('farDate');
});
