import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../../../dev/ports';
import { ROOT } from '../../../dev/run/layout';
import { Problem } from '../../../dev/run/lifetime';
import { forgetProjects, listProjects } from '../projects';

import { isCovered } from './coverage';
import { readUsage } from './usage';

import type { Index } from './coverage';

function advice(index: Index): string {
  const section = index.fields.length === 1 ? 'fieldOverrides' : 'indexes';
  return `  ${section}: ${JSON.stringify(index)}`;
}

/** The emulator runs any query, so this notes them from now on and answers their check. */
export async function watchQueries(): Promise<(mayBeEmpty: boolean) => Promise<void>> {
  forgetProjects();
  const before = await readUsage([PROJECT_ID]);
  return async mayBeEmpty => {
    const needed = [...(await readUsage([PROJECT_ID, ...listProjects()]))]
      .filter(([key, { queries }]) => queries !== before.get(key)?.queries)
      .map(([, { index }]) => index);
    if (needed.length === 0 && !mayBeEmpty) {
      throw new Problem('The emulator reported no queries, so no index was checked.');
    }
    const file = JSON.parse(
      readFileSync(path.join(ROOT, 'firestore.indexes.json'), 'utf8'),
    );
    const missing = needed.filter(index => !isCovered(index, file));
    if (missing.length > 0) {
      throw new Problem(
        ['firestore.indexes.json lacks:', ...missing.map(advice)].join('\n'),
      );
    }
    console.log(`Indexes cover all ${needed.length} kinds of query that were made.`);
  };
}
