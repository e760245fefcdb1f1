import { execFileSync } from 'node:child_process';

import { dayOf, daysBetween, formatMoment, parseDay, shiftDay } from '.';

test('at 06:30 in Vietnam it is already today, though UTC is still in yesterday', () => {
  const time = Date.parse('2027-01-07T23:30:00Z');
  expect(dayOf(time)).toBe('2027-01-08');
  expect(formatMoment(time)).toBe('06:30 08/01/2027');
});

test.each(['Asia/Ho_Chi_Minh', 'UTC', 'America/Los_Angeles'])(
  'a date stays put in %s',
  TZ => {
    const script = `const d = require('./index.ts');
    process.stdout.write(d.formatDay(d.dayOf(d.dayStart(d.parseDay('8/1/2027').value))))`;
    const shown = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
      cwd: __dirname,
      env: { ...process.env, TZ },
    });
    expect(String(shown)).toBe('08/01/2027');
  },
);

test.each([
  '8/1/2027',
  '08-01-2027',
  ' 8.1.2027 ',
  '2027-01-08',
  '2027/1/8',
  'Ngày 8 tháng 1 năm 2027',
  'ngày 08/01/2027',
  '8 Jan 2027',
  '08-JAN-2027',
  'January 8, 2027',
  '08/01/2027 6:30 SA',
  '2027-01-08 00:00:00',
  '2027-01-08T23:30:00+07:00',
  '2027-01-07T17:00:00.000Z',
])('reads %p', typed => {
  expect(parseDay(typed).value).toBe('2027-01-08');
});

test.each([
  '31/2/2027',
  '1/13/2027',
  '8/1',
  '8/1/27',
  'hôm nay',
  '46395',
  '8 Ju 2027',
  '8 Foo 2027',
  '2027-01-08T99:00Z',
])('refuses %p', typed => {
  expect(parseDay(typed).ok).toBe(false);
});

test('counts days across a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
