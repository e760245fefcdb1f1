import fc from 'fast-check';

import { correctionFor, UPRIGHT } from './orientation';

const hex = text => Buffer.from(text.replace(/ /g, ''), 'hex');
const START = 'ffd8 ffe0 0004 0000';
const EXIF = 'ffe1 002a 457869660000';
const BIG_ENDIAN = hex(
  `${START} ${EXIF} 4d4d002a00000008 0002 010000030000000100050000 011200030000000100060000`,
);
const LITTLE_ENDIAN = hex(
  `${START} ${EXIF} 49492a0008000000 0100 120103000100000008000000`,
);

test('reads the tag in either byte order, past other segments and tags', () => {
  expect(correctionFor(BIG_ENDIAN)).toEqual({ mirror: false, degrees: 90 });
  expect(correctionFor(LITTLE_ENDIAN)).toEqual({ mirror: false, degrees: 270 });
});

test('a photo cut off before its tag counts as upright', () => {
  for (let length = 0; length < BIG_ENDIAN.length - 2; length++) {
    expect(correctionFor(BIG_ENDIAN.subarray(0, length))).toEqual(UPRIGHT);
  }
});

test('damaged tags still give a right angle', () => {
  fc.assert(
    fc.property(fc.uint8Array(), noise => {
      const { degrees } = correctionFor(Buffer.concat([hex(START + EXIF), noise]));
      expect([0, 90, 180, 270]).toContain(degrees);
    }),
  );
});
