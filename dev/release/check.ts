import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT } from '../run/layout';
import { Problem, runCommand } from '../run/lifetime';

import { releaseFaults } from './contents';

runCommand(async () => {
  for (const map of process.argv.slice(2)) {
    const { sources }: { sources: string[] } = JSON.parse(await readFile(map, 'utf8'));
    const faults = releaseFaults(
      sources.map(source => path.relative(ROOT, path.resolve(path.dirname(map), source))),
    );
    if (faults.length > 0) {
      throw new Problem(faults.map(fault => `${map} ${fault}`).join('\n'));
    }
    console.log(`${map}: ${sources.length} files, none from dev/ or test/`);
  }
});
