import { releaseFaults } from './contents';

const clean = [
  'domain/src/text/index.ts',
  'src/device/ports.ts',
  'node_modules/some-library/dev/index.js',
  'node_modules/@firebase/app/dist/esm/index.esm.js',
  'node_modules/@firebase/app/node_modules/idb/build/index.cjs',
  'node_modules/@firebase/app-check/dist/index.cjs.js',
];

test('a clean bundle passes', () => {
  expect(releaseFaults(clean)).toEqual([]);
});

test.each(['dev/ports.ts', 'test/support/photo.ts', 'src/api/call.test.tsx'])(
  '%s is refused',
  file => {
    expect(releaseFaults([...clean, file])).toEqual([`holds ${file}`]);
  },
);

test.each([
  'node_modules/@firebase/app/dist/index.cjs.js',
  'node_modules/firebase/node_modules/@firebase/app/dist/esm/index.esm.js',
])('%s is a second @firebase/app', file => {
  expect(releaseFaults([...clean, file])).toEqual([expect.stringContaining(file)]);
});

test('a map whose paths lead elsewhere is not taken for clean', () => {
  expect(releaseFaults(['../other/dev/ports.ts'])).toHaveLength(1);
});
