import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { fail, onStop, Problem } from './lifetime';

import type { EmulatorEvent } from './emulatorOutput';
import type { Layout } from './layout';

export type Emulators = {
  /** Saves the data now, every minute from now, and on stopping. */
  keepData(): void;
};

export function startEmulators(layout: Layout): Promise<Emulators> {
  const keeper = fork(path.join(__dirname, 'keeper.ts'), [JSON.stringify(layout)], {
    // Out of Ctrl-C's reach, which would stop the emulators before their data is saved.
    detached: true,
  });
  const ended = once(keeper, 'exit');
  ended.then(() => fail(new Problem(`The emulators stopped: see ${layout.logFile}`)));
  onStop(() => {
    if (keeper.connected) {
      keeper.disconnect();
    }
    return ended;
  });
  return new Promise(resolve => {
    keeper.on('message', (event: EmulatorEvent) => {
      if (event.type === 'ready') {
        resolve({ keepData: () => keeper.send('keepData') });
      } else {
        console.log(event.line);
      }
    });
  });
}
