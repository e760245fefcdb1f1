import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK } from '../ports';

import { Problem } from './lifetime';

import type { Ports } from '../ports';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The full path of the first of these programs that is installed. */
export function requireProgram(names: string[], advice: string): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = names
    .flatMap(name => folders.map(folder => path.resolve(folder, name)))
    .find(file => existsSync(file));
  if (!found) {
    throw new Problem(advice);
  }
  return found;
}

export function requireChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  return requireProgram(
    chosen ? [chosen] : CHROMIUM_NAMES,
    'Chromium is missing: install it, or set CHROMIUM_PATH to a Chromium or Chrome.',
  );
}

export function requireEmulatorTools(): void {
  // macOS has a `java` that only says that there is no Java, so finding one isn't enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Problem('Java is missing: install Java 17 or newer for the emulators.');
  }
  requireProgram(
    ['firebase'],
    'The Firebase CLI is missing: run `npm install --global firebase-tools@14`.',
  );
}

export async function isFree(port: number): Promise<boolean> {
  const probe = createServer().listen(port, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch {
    return false;
  }
  await once(probe.close(), 'close');
  return true;
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const port of Object.values(ports)) {
    if (!(await isFree(port))) {
      throw new Problem(
        `Port ${port} is in use: stop what is using it, or set DUOCMUA_PORT=${ports.app + 20}.`,
      );
    }
  }
}
