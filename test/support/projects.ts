import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { originOf } from '../../dev/ports';

import { firestoreEmulator, layout, ports } from './stack';
import { uniqueId } from './unique';

const LIST = path.join(layout.dir, 'projects.txt');

/** A project for one test file, where no trigger fires. It is listed for the index check. */
export function newProject(): string {
  const projectId = `demo-${uniqueId()}`;
  appendFileSync(LIST, `${projectId}\n`);
  return projectId;
}

export function listProjects(): string[] {
  return readFileSync(LIST, 'utf8').split('\n').filter(Boolean);
}

export function forgetProjects(): void {
  writeFileSync(LIST, '');
}

export async function emptyProject(projectId: string): Promise<void> {
  const documents = firestoreEmulator(`${projectId}/databases/(default)/documents`);
  const accounts = `${originOf(ports.auth)}/emulator/v1/projects/${projectId}/accounts`;
  for (const address of [documents, accounts]) {
    const response = await fetch(address, { method: 'DELETE' });
    const answer = await response.text();
    if (!response.ok) {
      throw new Error(`${address} was not emptied: ${answer}`);
    }
  }
}
