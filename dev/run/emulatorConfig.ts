import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK } from '../ports';

import { ROOT } from './layout';

import type { Layout } from './layout';
import type { Ports } from '../ports';

export function writeJson(file: string, value: object): void {
  writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);
}

function onLoopback(port: number): object {
  return { host: LOOPBACK, port };
}

/** Each stack has its own functions folder, so that one's rebuild never restarts another's. */
function writeFunctionsFolder({ functionsDir }: Layout): void {
  mkdirSync(functionsDir, { recursive: true });
  writeJson(path.join(functionsDir, 'package.json'), {
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  });
}

/** The `emulators` part of a Firebase config. */
export function emulatorsAt(ports: Ports): object {
  return {
    auth: onLoopback(ports.auth),
    firestore: { ...onLoopback(ports.firestore), websocketPort: ports.firestoreSocket },
    functions: onLoopback(ports.functions),
    hub: onLoopback(ports.hub),
    logging: onLoopback(ports.logging),
    eventarc: onLoopback(ports.eventarc),
    tasks: onLoopback(ports.tasks),
    ui: { enabled: false },
    // Each rules or functions test file works in a project of its own.
    singleProjectMode: false,
  };
}

export function writeEmulatorConfig(layout: Layout): void {
  writeFunctionsFolder(layout);
  writeJson(layout.configFile, {
    firestore: { rules: 'firestore.rules' },
    functions: { source: path.relative(ROOT, layout.functionsDir) },
    emulators: emulatorsAt(layout.ports),
  });
}
