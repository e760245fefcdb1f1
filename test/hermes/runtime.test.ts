import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@duocmua/domain/text';

import { newId } from '@/api/ids';
import { i18n } from '@/i18n';

const DOMAIN = path.join(__dirname, '../../domain/src');

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : keysOf(value, `${prefix}${name}.`),
  );

test("Node's extras are gone", () => {
  const { Buffer, structuredClone, TextDecoder, URL } = globalThis;
  const extras = [
    Buffer,
    structuredClone,
    TextDecoder,
    URL,
    Intl.ListFormat,
    [].toSorted,
  ];
  expect(extras.filter(Boolean)).toEqual([]);
  expect(String(Intl.PluralRules)).not.toContain('[native code]');
});

test.each(readdirSync(DOMAIN))('domain/%s loads', name => {
  expect(() => Object.values(require(path.join(DOMAIN, name)))).not.toThrow();
});

test.each(LANGUAGES)('every text in %s is found, whatever its count', lng => {
  const keys = keysOf(i18n.getResourceBundle(lng, 'translation')).map(key =>
    key.replace(/_(zero|one|other)$/, ''),
  );
  const isFound = key =>
    [0, 1, 2].every(count => i18n.t(key, { lng, count, fallbackLng: false }) !== key);
  expect(keys.length).toBeGreaterThan(500);
  expect(keys.filter(key => !isFound(key))).toEqual([]);
});

test('drafts get distinct ids', () => {
  expect(new Set(Array.from({ length: 100 }, () => newId())).size).toBe(100);
});
