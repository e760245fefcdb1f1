import path from 'node:path';

import { portsFrom } from '../ports';

import { Problem } from './lifetime';

import type { Ports } from '../ports';

export const ROOT = path.resolve(__dirname, '../..');

/** Where one local stack listens and keeps its files. */
export type Layout = {
  ports: Ports;
  dir: string;
  /** What the stand-ins keep, such as photos. */
  dataDir: string;
  /** The emulators' saved accounts and documents. */
  savedDir: string;
  functionsDir: string;
  logFile: string;
  configFile: string;
};

export function layoutOf(purpose: 'dev' | 'test', defaultPort: number): Layout {
  const base = Number(process.env.DUOCMUA_PORT || defaultPort);
  if (!Number.isInteger(base) || base < 1024 || base > 65000) {
    throw new Problem('DUOCMUA_PORT must be a whole number from 1024 to 65000.');
  }
  // Stored photo addresses hold a port, so data belongs to the ports that it was made on.
  const dir = path.join(ROOT, '.local', `${purpose}-${base}`);
  return {
    ports: portsFrom(base),
    dir,
    dataDir: path.join(dir, 'data'),
    savedDir: path.join(dir, 'saved'),
    functionsDir: path.join(dir, 'functions'),
    logFile: path.join(dir, 'emulators.log'),
    // The CLI reads no rules from outside its config's folder.
    configFile: path.join(ROOT, `firebase.local-${base}.json`),
  };
}
