import { MINUTE_MS } from '@duocmua/domain/dates';

import { DEFAULT_BASE_PORT } from '../ports';

import { watchFunctions } from './functionsBuild';
import { runJobs } from './functionsClient';
import { inTurn } from './inTurn';
import { layoutOf } from './layout';
import { startStack } from './stack';

import type { BundlerOptions } from './bundler';
import type { Layout } from './layout';

const JOBS_EVERY_MS = 10 * MINUTE_MS;

export function devLayout(): Layout {
  return layoutOf('dev', DEFAULT_BASE_PORT);
}

/** A stack that keeps its data, follows edits and runs the scheduled jobs. */
export async function startDevStack(
  layout: Layout,
  bundler: Omit<BundlerOptions, 'watch'>,
): Promise<void> {
  await startStack(layout, {
    bundler: { ...bundler, watch: true },
    scale: 1,
    keepData: true,
    log: console.log,
  });
  watchFunctions(layout);
  const runAllJobs = inTurn(() => runJobs(layout));
  await runAllJobs();
  setInterval(runAllJobs, JOBS_EVERY_MS);
}
