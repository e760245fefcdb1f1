import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a script of deploy/ on a project. The environment holds the emulators' addresses. */
export function operatorScript(name: string, projectId: string) {
  return (...args: string[]) =>
    promisify(execFile)(
      process.execPath,
      ['--import=tsx', `deploy/${name}.ts`, ...args, '--project', projectId],
      { env: process.env },
    );
}
