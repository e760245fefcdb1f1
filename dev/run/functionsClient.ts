import { deployedName, FUNCTIONS_REGION } from '@duocmua/domain/calls';

import { originOf, PROJECT_ID } from '../ports';

import { Problem } from './lifetime';

import type { Layout } from './layout';

export function functionAddress({ ports }: Layout, name: string): string {
  return `${originOf(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

async function statusOf(layout: Layout, name: string): Promise<number> {
  const response = await fetch(functionAddress(layout, name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"data":null}',
  });
  await response.text();
  return response.status;
}

/** The emulators say that they are ready even when the bundle fails to load. */
export async function requireFunctions(layout: Layout): Promise<void> {
  // Only our own code answers a guest with 401.
  if ((await statusOf(layout, deployedName('openAccount'))) !== 401) {
    throw new Problem(`The functions didn't load: see ${layout.logFile}`);
  }
}

/** Runs one scheduled job, or with no name all of them. The emulator runs none by itself. */
export async function runJobs(layout: Layout, name: string = ''): Promise<void> {
  const status = await statusOf(layout, `runJob?name=${name}`);
  if (status === 404) {
    throw new Problem(`There is no scheduled job "${name}".`);
  }
  if (status !== 200) {
    throw new Problem(`A scheduled job failed: see ${layout.logFile}`);
  }
}
