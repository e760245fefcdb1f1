import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { recordId, seriesIdOf } from '@duocmua/domain/prices';

import { inWords } from './prices/messages';
import { readRecords } from './prices/readRecords';

const USAGE = `Usage: npm run -s prices:import -- FILE [--publish --project ID [--confirm]]

Reads a CSV or TSV with the columns category, item, unit, region, price, date and source,
and prints one JSON record a line.

  --publish --project ID  publish to that Firebase project instead of printing
  --confirm               accept new items, jumps over 30% and changes to published prices`;

async function run(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      publish: { type: 'boolean', default: false },
      project: { type: 'string' },
      confirm: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { publish, project, confirm, help } = values;
  if (help) {
    return USAGE;
  }
  if (positionals.length !== 1 || publish !== Boolean(project) || (confirm && !publish)) {
    throw new Error(USAGE);
  }
  // npm runs a script in the package's folder, wherever it was typed.
  const file = resolve(process.env.INIT_CWD ?? '', positionals[0]);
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

run().then(console.log, (error: Error) => {
  console.error(inWords(error.message));
  process.exitCode = 1;
});
