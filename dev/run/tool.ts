import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT } from './layout';
import { onStop, Problem } from './lifetime';

/** Runs one of the project's own tools, or a program at a full path, to its end. */
export async function runTool(name: string, args: string[]): Promise<void> {
  const tool = spawn(path.resolve(ROOT, 'node_modules/.bin', name), args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });
  const ended = once(tool, 'exit');
  onStop(() => tool.kill('SIGINT') && ended);
  const [code] = await ended;
  if (code !== 0) {
    throw new Problem(`${path.basename(name)} failed.`);
  }
}
