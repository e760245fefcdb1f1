import { readFileSync } from 'node:fs';
import path from 'node:path';

import { realServices } from './realServices';
import { SECRET_NAMES, SETTING_NAMES } from './settings';

const NAMES = [...SETTING_NAMES, ...SECRET_NAMES];

function validValue(name) {
  if (name.endsWith('_URL')) {
    return 'https://duocmua.example';
  }
  return name.includes('MAIL') ? 'a@duocmua.example' : '1'.repeat(32);
}

const startWith = changes => () =>
  realServices(null, {
    ...Object.fromEntries(NAMES.map(name => [name, validValue(name)])),
    ...changes,
  });

test.each(NAMES)('a missing %s fails by name', name => {
  expect(startWith({ [name]: '' })).toThrow(`The setting ${name} is missing`);
});

test.each([
  ...NAMES.filter(name => name.endsWith('_URL')).map(name => [
    name,
    'http://duocmua.example',
  ]),
  ['HASH_KEY', 'short'],
  ['SMS_DAILY_CAP', '2.000'],
  ['CONTACT_EMAIL', 'nobody'],
])('%s may not be %s', (name, value) => {
  expect(startWith({ [name]: value })).toThrow(`The setting ${name} must be`);
});

test("the operator's example names every setting", () => {
  const example = readFileSync(
    path.join(__dirname, '../../../deploy/functions.env.example'),
    'utf8',
  );
  expect(NAMES.filter(name => !example.includes(name))).toEqual([]);
});
