import { execFileSync } from 'node:child_process';

import { DEFAULT_BASE_PORT, LOOPBACK, portsFrom } from '../ports';

import { isFree, requireProgram } from './checks';
import { devLayout, startDevStack } from './devStack';
import { requireFunctions } from './functionsClient';
import { fail, Problem, runCommand, untilInterrupted } from './lifetime';
import { printLogins } from './logins';
import { runTool } from './tool';

import type { Ports } from '../ports';

// The phone's dev entry always asks for these ports on its own loopback.
const PHONE_PORTS = portsFrom(DEFAULT_BASE_PORT);
const SERVERS = ['auth', 'firestore', 'functions', 'standIns'] as const;

function forwardPorts(adb: string, ports: Ports): void {
  const attached = execFileSync(adb, ['devices'], { encoding: 'utf8' });
  for (const [, serial] of attached.matchAll(/^(\S+)\tdevice$/gm)) {
    for (const server of SERVERS) {
      const ends = [`tcp:${PHONE_PORTS[server]}`, `tcp:${ports[server]}`];
      execFileSync(adb, ['-s', serial, 'reverse', ...ends]);
    }
  }
}

function requireAdb(): string {
  return requireProgram(
    ['adb', `${process.env.ANDROID_HOME}/platform-tools/adb`],
    'The Android SDK is missing: install it and set ANDROID_HOME.',
  );
}

function requireSimulator(ports: Ports): void {
  requireProgram(['xcodebuild'], 'Xcode is missing: the iOS app builds only on a Mac.');
  if (ports.app !== PHONE_PORTS.app) {
    throw new Problem('The iOS simulator needs the default ports: unset DUOCMUA_PORT.');
  }
}

runCommand(async () => {
  const [platform, ...options] = process.argv.slice(2);
  const layout = devLayout();
  const adb = platform === 'android' ? requireAdb() : null;
  if (!adb) {
    requireSimulator(layout.ports);
  }
  // With `npm run dev` already up, the phone and the browser share its data.
  if (await isFree(layout.ports.functions)) {
    await startDevStack(layout, { onDemand: true });
  } else {
    await requireFunctions(layout);
  }
  runTool('react-native', ['start', `--host=${LOOPBACK}`, '--no-interactive']).catch(
    fail,
  );
  await runTool('react-native', [`run-${platform}`, '--no-packager', ...options]);
  if (adb) {
    forwardPorts(adb, layout.ports);
  }
  printLogins();
  await untilInterrupted();
});
