import { parseArgs } from 'node:util';

export type Given = {
  words: string[];
  project: string | undefined;
  has(flag: string): boolean;
};

type Script = {
  usage: string;
  /** Its switches, besides `--help` and `--project ID`. */
  flags: string[];
  run(given: Given): Promise<string>;
  inWords?(message: string): string;
};

async function answer({ usage, flags, run }: Script): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...Object.fromEntries(flags.map(flag => [flag, { type: 'boolean' }])),
      project: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  return values.help
    ? usage
    : run({ words: positionals, project: values.project, has: flag => flag in values });
}

/** An operator gets the answer or the reason, never a stack trace. */
export function runScript(script: Script): void {
  answer(script).then(console.log, ({ message }: Error) => {
    console.error(script.inWords?.(message) ?? message);
    process.exitCode = 1;
  });
}
