import { build } from 'esbuild';

import { dependencies } from './package.json';

/** One file holding our own code and `domain`; what package.json lists is installed beside it. */
export async function bundleFunctions(entry: string, outfile: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(dependencies),
  });
}
