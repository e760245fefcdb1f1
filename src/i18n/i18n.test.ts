import { dayOf, MINUTE_MS, shiftDay } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { act, renderHook } from '@testing-library/react-native';

import { i18n } from './i18n';
import { useFailureText, useFaultText } from './useFaultText';
import { useFormat } from './useFormat';

const given = hook => renderHook(hook).result.current;

afterEach(() => act(() => i18n.changeLanguage('vi')));

test('a fault starts in Vietnamese and follows the language, numbers too', async () => {
  const { result } = renderHook(useFaultText);
  const tooLong = fault('validation.tooLong', { max: 5000 });
  expect(result.current(tooLong)).toBe('Chỉ được tối đa 5.000 ký tự.');
  await act(() => i18n.changeLanguage('en'));
  expect(result.current(tooLong)).toBe('Use at most 5,000 characters.');
});

test('a Vietnamese plural serves a count of one', () => {
  i18n.addResource('vi', 'translation', 'sample.bags_other', '{{count}} bao');
  expect(i18n.t('sample.bags', { count: 1 })).toBe('1 bao');
  expect(given(useFaultText)(fault('sample.bags', { count: 1 }))).toBe('1 bao');
});

test.each(['Invalid input: expected string', 'later.release', 'failure.advice', ''])(
  'the message "%s" gives the general text',
  message => {
    expect(given(useFaultText)(message)).toBe(i18n.t('validation.invalid'));
  },
);

test.each(['<b>&', '$t(common.save)', '{{text}}', '$&'])(
  'typed text %s stays text in a message',
  text => {
    expect(given(useFaultText)(fault('validation.notANumber', { text }))).toContain(
      `“${text}”`,
    );
  },
);

test("a failure gives the server's reason when it is known, and otherwise its kind", () => {
  const failureText = given(useFailureText);
  expect(failureText({ kind: 'denied', fault: 'failure.banned' })).toBe(
    i18n.t('failure.banned'),
  );
  expect(failureText({ kind: 'denied', fault: 'later.release' })).toBe(
    i18n.t('failure.denied'),
  );
});

test('ages round down, and are never in the future', () => {
  const { age } = given(useFormat);
  expect(age(0, 30.9 * MINUTE_MS)).toBe('30 phút trước');
  expect(age(10 * MINUTE_MS, 0)).toBe('vừa xong');
});

test('today and yesterday go by name', () => {
  const today = dayOf(Date.now());
  expect([today, shiftDay(today, -1), '2020-03-25'].map(given(useFormat).day)).toEqual([
    'Hôm nay',
    'Hôm qua',
    '25/03/2020',
  ]);
});

test("a former province is named with today's", () => {
  const { place } = given(useFormat);
  expect(place({ province: '92', formerProvince: 'soc-trang' })).toBe(
    'Sóc Trăng (cũ), Cần Thơ',
  );
  expect(place({ province: '92', formerProvince: null })).toBe('Cần Thơ');
});
