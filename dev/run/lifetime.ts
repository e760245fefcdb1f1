type Cleanup = () => unknown;

/** Something that the developer can put right. It is printed as one line, with no stack. */
export class Problem extends Error {}

const cleanups: Cleanup[] = [];
let isStopping = false;

/** Cleanups run last to first, when the command ends, fails or is interrupted. */
export function onStop(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function report(error: unknown): void {
  console.error(error instanceof Problem ? error.message : error);
}

async function stop(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(report);
  }
  process.exit(exitCode);
}

/** Ends the command with an error, unless the error only follows from stopping. */
export function fail(error: unknown): void {
  if (!isStopping) {
    report(error);
    stop(1);
  }
}

let interruptedCode = 130;

/** For a command whose normal end is Ctrl-C. */
export function untilInterrupted(): Promise<never> {
  interruptedCode = 0;
  return new Promise(() => {});
}

export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop(interruptedCode));
  }
  main().then(() => stop(0), fail);
}
