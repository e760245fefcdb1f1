import { openSync, writeSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import type { Readable } from 'node:stream';

export type EmulatorEvent = { type: 'ready' } | { type: 'line'; line: string };

const READY = 'All emulators ready';
// The CLI marks the functions' own output with ">".
const WORTH_SHOWING = /^>|error|failed|Rules updated|downloading/i;
const ROUTINE =
  /MOTD|Debugger |docs\/inspector|getting-started\/debugging|"severity":"DEBUG"/;

/** Writes everything to the log file, and passes on only what a developer needs to see. */
export function followOutput(
  streams: Readable[],
  logFile: string,
  listener: (event: EmulatorEvent) => void,
): void {
  const log = openSync(logFile, 'w');
  for (const input of streams) {
    createInterface({ input }).on('line', raw => {
      const line = stripVTControlCharacters(raw);
      writeSync(log, `${line}\n`);
      if (line.includes(READY)) {
        listener({ type: 'ready' });
      } else if (WORTH_SHOWING.test(line) && !ROUTINE.test(line)) {
        listener({ type: 'line', line });
      }
    });
  }
}
