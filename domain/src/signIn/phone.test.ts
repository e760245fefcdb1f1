import { codeField, formatPhone, parsePhone } from '.';

test.each([
  '0912345678',
  '0912 345 678',
  '0912.345.678',
  '091-234-5678',
  '912345678',
  '84912345678',
  '0084912345678',
  '(+84) 912 345 678',
  '+84 0912 345 678',
  '\u202a+84\u00a091\u2011234 56 78\u202c',
])('%s is +84912345678', typed => {
  expect(parsePhone(typed)).toEqual({ ok: true, value: '+84912345678' });
});

test.each(['0841234567', '841234567', '84841234567'])(
  '%s keeps its 084 prefix',
  typed => {
    expect(parsePhone(typed)).toEqual({ ok: true, value: '+84841234567' });
  },
);

test.each([
  [' ', 'validation.required'],
  ['0292 3832 663', 'account.fault.landline'],
  ['0168 123 4567', 'account.fault.oldNumber'],
  ['091234567', 'account.fault.notAMobile'],
  ['09123456789', 'account.fault.notAMobile'],
  ['+841234567', 'account.fault.notAMobile'],
  ['+1 912 345 6789', 'account.fault.notAMobile'],
  ['0912345678x', 'account.fault.notAMobile'],
])('"%s" is refused with its reason', (typed, fault) => {
  expect(parsePhone(typed)).toEqual({ ok: false, fault });
});

test('a number is shown back as people write it', () => {
  expect(formatPhone('+84912345678')).toBe('0912 345 678');
});

test('a code may be typed with spaces, and keeps its leading zero', () => {
  expect(codeField.parse(' 012 345 ')).toBe('012345');
  expect(codeField.safeParse('12345').success).toBe(false);
});
