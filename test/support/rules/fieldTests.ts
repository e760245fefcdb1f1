import { inspect } from 'node:util';

import { validWrite, whichPass } from './attempt';

import type { Attempt } from './attempt';
import type { Scene } from './people';
import type { Fields, Table } from './types';
import type { Bounds } from '@duocmua/domain/validation';

// Three bytes long, so a rule that counted bytes would be caught.
const LETTER = 'ệ';

/** Changes one thing at a time in a write that is allowed. */
export function testFields(
  operation: 'create' | 'update',
  table: Table,
  scene: Scene,
  attempt: Attempt,
): void {
  const valid = validWrite(table, operation, scene);
  const allows = (changes: Fields): Promise<boolean> =>
    attempt(operation, scene, { ...valid, ...changes });

  function testBounds(
    field: string,
    bounds: Bounds,
    make: (size: number) => unknown,
    floor: number,
  ): void {
    const { min, max } = bounds;
    const outside = [min - 1, max + 1].filter(size => size >= floor);
    // An update need only accept the fields that the valid one changes.
    const inside = operation === 'create' || field in valid ? [min, max] : [];
    test(`${operation} holds ${field} to ${min}–${max}`, async () => {
      const accepted = await whichPass([...inside, ...outside], size =>
        allows({ [field]: make(size) }),
      );
      expect(accepted).toEqual(inside);
    });
  }

  for (const changes of [{ unexpected: true }, ...(table.forged ?? [])]) {
    const shown = inspect(changes, { breakLength: Infinity, maxStringLength: 40 });
    test(`${operation} refuses ${shown}`, async () => {
      expect(await allows(changes)).toBe(false);
    });
  }

  for (const [field, { item, ...bounds }] of Object.entries(table.lengths ?? {})) {
    const make = (length: number): unknown =>
      item
        ? Array.from({ length }, (_entry, position) => item(position, scene.owner))
        : LETTER.repeat(length);
    testBounds(field, bounds, make, 0);
  }

  for (const [field, bounds] of Object.entries(table.ranges ?? {})) {
    testBounds(field, bounds, Number, -Infinity);
  }

  test(`${operation} checks the type of every field`, async () => {
    // A map has a size too, so a rule that only measures would let it in.
    const wrong = Object.fromEntries([...'abcdefghij'].map(key => [key, true]));
    expect(
      await whichPass(Object.keys(valid), field => allows({ [field]: wrong })),
    ).toEqual([]);
  });

  if (operation === 'create') {
    test('create needs every field that is not optional', async () => {
      const missable = await whichPass(Object.keys(valid), field => {
        const rest = { ...valid };
        delete rest[field];
        return attempt(operation, scene, rest);
      });
      expect(missable.sort()).toEqual([...(table.optional ?? [])].sort());
    });
  }
}
