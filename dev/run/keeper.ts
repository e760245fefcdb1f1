// A process of its own, so that the emulators are saved and stopped even when the command is killed.
import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ID } from '../ports';

import { followOutput } from './emulatorOutput';
import { exportData } from './hub';
import { inTurn } from './inTurn';
import { ROOT } from './layout';

import type { Layout } from './layout';

const SAVE_EVERY_MS = 60_000;
// Left alone, Java takes up to a quarter of the machine's memory and compiles on every core.
const JAVA_OPTIONS = '-Xms64m -Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

const layout: Layout = JSON.parse(process.argv[2]);
// The CLI finds a project's emulators through a temporary file, which stacks must not share.
const tempDir = mkdtempSync(path.join(tmpdir(), 'duocmua-'));

const cli = spawn(
  'firebase',
  [
    'emulators:start',
    `--config=${layout.configFile}`,
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    // One process for all functions, where the default is one per function and concurrent call.
    `--inspect-functions=${layout.ports.inspector}`,
    ...(existsSync(layout.savedDir) ? [`--import=${layout.savedDir}`] : []),
  ],
  {
    cwd: layout.dir,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DUOCMUA_PORT: String(layout.ports.app),
      DUOCMUA_DATA_DIR: layout.dataDir,
      DUOCMUA_ROOT: ROOT,
      TMPDIR: tempDir,
      JAVA_TOOL_OPTIONS: `${JAVA_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // Otherwise discovery listens on a random port of every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  },
);

const save = inTurn(() => exportData(layout.ports, layout.savedDir));
let saveTimer: NodeJS.Timeout | undefined;

followOutput([cli.stdout, cli.stderr], layout.logFile, event => {
  if (process.connected) {
    process.send?.(event);
  }
});

// Sent once the data is whole, so that an interrupted start never replaces the saved copy.
process.on('message', () => {
  save();
  saveTimer = setInterval(save, SAVE_EVERY_MS);
});

process.on('disconnect', async () => {
  if (saveTimer) {
    clearInterval(saveTimer);
    await save();
  }
  cli.kill();
});

process.on('SIGTERM', () => process.connected && process.disconnect());

cli.on('close', () => {
  rmSync(tempDir, { recursive: true, force: true });
  rmSync(layout.configFile, { force: true });
  process.exit();
});
