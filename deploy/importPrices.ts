import { resolve } from 'node:path';

import { recordId, seriesIdOf } from '@duocmua/domain/prices';

import { inWords } from './prices/messages';
import { readRecords } from './prices/readRecords';
import { runScript } from './script/runScript';

import type { Given } from './script/runScript';

const USAGE = `Usage: npm run -s prices:import -- FILE [--publish --project ID [--confirm]]

Reads a CSV or TSV with the columns category, item, unit, region, price, date and source,
and prints one JSON record a line.

  --publish --project ID  publish to that Firebase project instead of printing
  --confirm               accept new items, jumps over 30% and changes to published prices`;

async function run({ words, project, has }: Given): Promise<string> {
  const publish = has('publish');
  const confirm = has('confirm');
  if (words.length !== 1 || publish !== Boolean(project) || (confirm && !publish)) {
    throw new Error(USAGE);
  }
  // npm runs a script in the package's folder, wherever it was typed.
  const file = resolve(process.env.INIT_CWD ?? '', words[0]);
  const records = readRecords(file);
  if (project) {
    const { publishFile } = await import('./prices/publishFile');
    return publishFile(file, project, confirm);
  }
  return records
    .map(record =>
      JSON.stringify({ id: recordId(seriesIdOf(record), record.recordedOn), ...record }),
    )
    .join('\n');
}

runScript({ usage: USAGE, flags: ['publish', 'confirm'], run, inWords });
