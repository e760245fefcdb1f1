import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { en } from './en';
import { vi } from './vi';

const ROOT = join(__dirname, '../../..');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const placeholders = text => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
const outline = texts =>
  Object.fromEntries(
    [...texts]
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, placeholders(text)]),
  );

const vietnamese = new Map(flatten(vi));
const english = new Map(flatten(en));

test('both languages have the same keys and placeholders', () => {
  expect(outline(english)).toEqual(outline(vietnamese));
});

test('each English plural has a singular that needs no other values', () => {
  const faulty = [...english].filter(([key, plural]) => {
    const singular = english.get(key.replace(/_other$/, '_one'));
    return (
      !singular ||
      placeholders(singular).some(name => !placeholders(plural).includes(name))
    );
  });
  expect(faulty).toEqual([]);
});

test('no text is blank or has decomposed marks', () => {
  const faulty = [...vietnamese, ...english].filter(
    ([, text]) => !text.trim() || text !== text.normalize('NFC'),
  );
  expect(faulty).toEqual([]);
});

test('every fault that the app or the server can raise has a text', () => {
  const keys = ['domain/src', 'functions/src', 'src']
    .flatMap(folder =>
      readdirSync(join(ROOT, folder), { recursive: true }).map(file =>
        join(ROOT, folder, file),
      ),
    )
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(file => [
      ...readFileSync(file, 'utf8').matchAll(/\b(?:fault|refused)\(\s*'([^']+)'/g),
    ])
    .map(match => match[1]);

  expect(keys).toContain('validation.tooShort');
  expect(
    keys.filter(key => !vietnamese.has(key) && !vietnamese.has(`${key}_other`)),
  ).toEqual([]);
});
