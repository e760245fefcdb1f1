import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../../../dev/ports';
import { appAddress } from '../../../dev/run/appServer';
import { pauseTriggers } from '../../../dev/run/hub';
import { onStop, Problem, untilInterrupted } from '../../../dev/run/lifetime';
import { startStack } from '../../../dev/run/stack';
import { emptyProject } from '../projects';
import { layout, ports } from '../stack';

// Only a stack that left this mark is reused, so tests never write into a developer's data.
const MARK = path.join(layout.dir, 'kept.pid');

export async function keepStack(scale: number): Promise<void> {
  await startStack(layout, { bundler: { watch: true, onDemand: true }, scale });
  writeFileSync(MARK, String(process.pid));
  onStop(() => rmSync(MARK, { force: true }));
  console.log(`Test runs now reuse the stack on ${appAddress(ports)}. Ctrl-C stops it.`);
  await untilInterrupted();
}

export function isKept(): boolean {
  try {
    // Signal 0 only asks whether the process lives.
    return process.kill(Number(readFileSync(MARK, 'utf8')), 0);
  } catch {
    return false;
  }
}

export async function loadAfresh(scale: number, seed?: number): Promise<void> {
  const { loadSampleData } = await import('../../../dev/seed');
  await pauseTriggers(ports);
  await emptyProject(PROJECT_ID);
  await loadSampleData(layout, scale, seed);
}

export async function reseedKeptStack(): Promise<void> {
  if (!isKept()) {
    throw new Problem('No stack is kept: start one with --keep.');
  }
  await loadAfresh(1);
  console.log('The sample data is loaded afresh.');
}
