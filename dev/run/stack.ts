import { existsSync, mkdirSync, rmSync } from 'node:fs';

import { startStandIns } from '../standIns';

import { buildApp, serveApp } from './appServer';
import { requireEmulatorTools, requireFreePorts } from './checks';
import { writeEmulatorConfig } from './emulatorConfig';
import { startEmulators } from './emulators';
import { buildFunctions } from './functionsBuild';
import { requireFunctions } from './functionsClient';
import { onStop } from './lifetime';

import type { BundlerOptions } from './bundler';
import type { Layout } from './layout';

export type StackOptions = {
  bundler: BundlerOptions;
  /** How much sample data an empty stack gets: 1 is the usual amount, and 0 none. */
  scale: number;
  /** Whether the data outlives this run. */
  keepData?: boolean;
  /** Gets each SMS code and e-mail. */
  log?: (line: string) => void;
};

/** Starts the emulators, the stand-ins and the app's server, to run until the command stops. */
export async function startStack(
  layout: Layout,
  { bundler, scale, keepData, log = () => {} }: StackOptions,
): Promise<void> {
  const { ports, dataDir } = layout;
  requireEmulatorTools();
  await requireFreePorts(ports);

  const isEmpty = !(keepData && existsSync(layout.savedDir));
  if (isEmpty) {
    rmSync(layout.dir, { recursive: true, force: true });
  }
  mkdirSync(dataDir, { recursive: true });
  await buildFunctions(layout);
  writeEmulatorConfig(layout);
  onStop((await startStandIns({ ports, dataDir, log })).close);
  await serveApp(ports, bundler);

  console.log('Starting the emulators…');
  const starting = startEmulators(layout);
  if (!bundler.onDemand) {
    // A head start. Whoever waits for the bundle reports its errors.
    buildApp(ports).catch(() => {});
  }
  const emulators = await starting;
  if (isEmpty && scale > 0) {
    console.log('Loading sample data…');
    const { loadSampleData } = await import('../seed');
    await loadSampleData(layout, scale);
  }
  await requireFunctions(layout);
  if (keepData) {
    emulators.keepData();
  }
}
