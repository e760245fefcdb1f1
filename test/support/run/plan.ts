import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT } from '../../../dev/run/layout';
import { Problem } from '../../../dev/run/lifetime';

const USAGE =
  'Usage: npm run test:emulated -- [part of a path ...] [-t title] [--keep] [--empty] [--reseed]';

export type Plan = {
  /** Only start the stack, and leave it up for later runs. */
  keep: boolean;
  /** Leave the sample data out. */
  empty: boolean;
  /** Only empty the kept stack and load the sample data again. */
  reseed: boolean;
  title?: string;
  isPartial: boolean;
  serverTests: string[];
  flows: string[];
};

function findFiles(folders: string[], suffix: string, parts: string[]): string[] {
  return folders
    .filter(folder => existsSync(path.join(ROOT, folder)))
    .flatMap(folder =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map(
        file => `${folder}/${file}`,
      ),
    )
    .filter(file => file.endsWith(suffix))
    .filter(file => parts.length === 0 || parts.some(part => file.includes(part)));
}

function parse(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        keep: { type: 'boolean', default: false },
        empty: { type: 'boolean', default: false },
        reseed: { type: 'boolean', default: false },
        title: { type: 'string', short: 't' },
      },
    });
  } catch {
    throw new Problem(USAGE);
  }
}

export function readPlan(args: string[]): Plan {
  const { values, positionals } = parse(args);
  const parts = positionals.map(part => path.relative(ROOT, path.resolve(ROOT, part)));
  const serverTests = findFiles(['test/rules', 'test/functions'], '.test.ts', parts);
  const flows = findFiles(['test/flows'], '.spec.ts', parts);
  const stray = parts.find(
    part => ![...serverTests, ...flows].some(file => file.includes(part)),
  );
  if (stray) {
    throw new Problem(
      `No rules test, functions test or flow has "${stray}" in its path.`,
    );
  }
  const isPartial = parts.length > 0 || values.title !== undefined;
  return { ...values, isPartial, serverTests, flows };
}
