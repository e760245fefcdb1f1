import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../../dev/run/layout';

const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), match => match[1]);

function inServerCode(): string[] {
  const code = readdirSync(join(ROOT, 'functions/src'), { recursive: true })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .map(file => read('functions/src', file))
    .join('\n');
  return [
    ...captures(code, /\.collection(?:Group)?\('(\w+)'\)/g),
    ...captures(code, /\.(?:doc|collection)\(`(\w+)\//g),
    ...captures(code, /\.collection(?:Group)?\(([A-Z_]+)\)/g).flatMap(constant =>
      captures(code, new RegExp(`const ${constant} = '(\\w+)'`, 'g')),
    ),
  ];
}

/** The collections that each part of the project names. */
export function namedCollections(): Record<string, string[]> {
  return {
    rules: captures(read('firestore.rules'), /\/(\w+)\/\{(?!database\})\w+\}/g),
    indexes: captures(read('firestore.indexes.json'), /"collectionGroup": "(\w+)"/g),
    functions: inServerCode(),
  };
}
