import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../dev/run/layout';
import { FEATURES } from '../../functions/src/features';

/** The names that the tests in a folder give to `method`, singly or in a loop over a list. */
function namesGiven(folder, method) {
  const code = readdirSync(join(ROOT, 'test', folder))
    .map(file => readFileSync(join(ROOT, 'test', folder, file), 'utf8'))
    .join('\n');
  const uses = new RegExp(
    String.raw`\.${method}\(\s*['\x60]([\w/]+)|for \(const [^;]*? of (\[[^;]*?\])\) \{\s*\w+\.${method}\((?=\w)`,
    'g',
  );
  return Array.from(code.matchAll(uses), ([, one, list]) =>
    (one ?? list).match(/\w+/g),
  ).flat();
}

test('every callable has its guard tests', () => {
  const tested = namesGiven('functions', 'testGuards');
  const names = FEATURES.flatMap(({ callables = [] }) =>
    callables.map(({ name }) => name),
  );
  expect(names.filter(name => !tested.includes(name))).toEqual([]);
});

// The privacy scan fails for a collection that has no holding.
test('every collection has a rules table', () => {
  const tested = namesGiven('rules', 'table');
  const names = FEATURES.flatMap(({ holdings = [] }) =>
    holdings.map(({ collection }) => collection),
  );
  expect(names.filter(name => !tested.includes(name))).toEqual([]);
});
