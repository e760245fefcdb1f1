import { watch } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '../../functions/bundle';

import { reloadFunctions } from './hub';
import { inTurn } from './inTurn';
import { ROOT } from './layout';

import type { Layout } from './layout';

const SOURCES = ['functions/src', 'domain/src', 'dev/functions', 'dev/standIns'];
const SETTLE_MS = 300;

function bundleFile(layout: Layout): string {
  return path.join(layout.functionsDir, 'index.js');
}

export async function buildFunctions(layout: Layout): Promise<void> {
  await bundleFunctions(path.join(ROOT, 'dev/functions/index.ts'), bundleFile(layout));
}

/** Brings a running stack's functions up to date with their source. */
export async function refreshFunctions(layout: Layout): Promise<void> {
  const before = await readFile(bundleFile(layout));
  await buildFunctions(layout);
  if (!before.equals(await readFile(bundleFile(layout)))) {
    await reloadFunctions(layout.ports);
    console.log('Functions reloaded.');
  }
}

export function watchFunctions(layout: Layout): void {
  const refresh = inTurn(() => refreshFunctions(layout));
  let timer: NodeJS.Timeout | undefined;
  for (const folder of SOURCES) {
    watch(path.join(ROOT, folder), { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(refresh, SETTLE_MS);
    });
  }
}
