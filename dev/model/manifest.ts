import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import Papa from 'papaparse';

export type ManifestRow = {
  path: string;
  /** Where `path` leads from the manifest's folder. */
  file: string;
  crop: string;
  label: string;
  split: string;
};

/** What a manifest has for the crop of a photo that shows something else. */
export const NOT_A_CROP = 'other';

type Column = Exclude<keyof ManifestRow, 'file'>;

export async function readManifest(
  manifest: string,
  required: Column[],
): Promise<ManifestRow[]> {
  const { data, errors } = Papa.parse<Partial<Record<Column, string>>>(
    await readFile(manifest, 'utf8'),
    { header: true, delimiter: ',', skipEmptyLines: 'greedy' },
  );
  if (errors.length > 0) {
    throw new Error(`${manifest}, row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  }
  return data.map((row, index) => {
    const missing = required.find(column => !row[column]);
    if (missing) {
      throw new Error(`${manifest}, row ${index + 1}: no "${missing}"`);
    }
    const { path = '', crop = '', label = '', split = '' } = row;
    return { path, file: resolve(dirname(manifest), path), crop, label, split };
  });
}

/** Runs a command on the manifest that the command line names. */
export function runOnManifest(command: (manifest: string) => Promise<void>): void {
  const [manifest, ...extra] = process.argv.slice(2);
  if (!manifest || extra.length > 0) {
    console.error('Give one argument: the path of a manifest CSV.');
    process.exit(2);
  }
  // npm moves to the project's root, and keeps the caller's folder in INIT_CWD.
  command(resolve(process.env.INIT_CWD ?? '.', manifest)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
