import { attemptsOn, whichPass } from './attempt';
import { testFields } from './fieldTests';
import { castScenes, EVERYONE } from './people';

import type { Database, Operation, Table } from './types';

const OPERATIONS: Operation[] = ['get', 'list', 'create', 'update', 'delete'];

export function testTable(database: Database, name: string, table: Table): void {
  const scenes = castScenes(table.ownerRole);
  const attempt = attemptsOn(database, name, table);

  describe(`${name}`, () => {
    for (const operation of OPERATIONS) {
      const named = table.allow[operation] ?? [];
      test(`${operation}: ${named.join(', ') || 'no one'}`, async () => {
        const allowed = await whichPass(EVERYONE, person =>
          attempt(operation, scenes[person]),
        );
        expect(allowed.sort()).toEqual([...named].sort());
      });
      if ((operation === 'create' || operation === 'update') && named.includes('owner')) {
        testFields(operation, table, scenes.owner, attempt);
      }
    }
  });
}
