import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import config from '../../firebase.json';
import { SECRET_NAMES, SETTING_NAMES } from '../../functions/src/clients/settings';
import { emulatorsAt, writeJson } from '../run/emulatorConfig';
import { ROOT } from '../run/layout';
import { onStop } from '../run/lifetime';

import type { SettingValues } from '../../functions/src/clients/settings';
import type { Ports } from '../ports';

function isUploaded(file: string): boolean {
  return !config.functions.ignore.some(pattern =>
    pattern.startsWith('*')
      ? file.endsWith(pattern.slice(1))
      : path.basename(file) === pattern,
  );
}

/** Installs what a deploy uploads, out of reach of our node_modules. Answers its config's path. */
export function installAlone(ports: Ports, values: Required<SettingValues>): string {
  const project = mkdtempSync(path.join(tmpdir(), 'duocmua-release-'));
  onStop(() => rmSync(project, { recursive: true, force: true }));
  const { firestore, functions } = config;
  for (const part of [functions.source, firestore.rules, firestore.indexes]) {
    cpSync(path.join(ROOT, part), path.join(project, part), {
      recursive: true,
      filter: isUploaded,
    });
  }

  const cwd = path.join(project, functions.source);
  const files = { '.env.local': SETTING_NAMES, '.secret.local': SECRET_NAMES };
  for (const [file, names] of Object.entries(files)) {
    const lines = names.map(name => `${name}=${JSON.stringify(values[name])}\n`);
    writeFileSync(path.join(cwd, file), lines.join(''));
  }
  execFileSync('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline'], {
    cwd,
    stdio: 'inherit',
  });

  const configFile = path.join(project, 'firebase.json');
  writeJson(configFile, { ...config, emulators: emulatorsAt(ports) });
  return configFile;
}
