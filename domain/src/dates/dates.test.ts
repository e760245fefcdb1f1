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

test.each(['8/1/2027', '08-01-2027', ' 8.1.2027 ', '2027-01-08', '2027/1/8'])(
  'reads %p',
  typed => {
    expect(parseDay(typed).value).toBe('2027-01-08');
  },
);

test.each(['31/2/2027', '1/13/2027', '8/1', '8/1/27', 'hôm nay'])('refuses %p', typed => {
  expect(parseDay(typed).ok).toBe(false);
});

test('counts days across a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
