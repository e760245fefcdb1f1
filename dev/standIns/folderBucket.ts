import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Bucket } from '../../functions/src/core';

/** A photo bucket in `dataDir/photos`. */
export function folderBucket(dataDir: string): Bucket {
  const fileOf = (key: string): string => path.join(dataDir, 'photos', key);
  return {
    async put(key, bytes): Promise<void> {
      await mkdir(path.dirname(fileOf(key)), { recursive: true });
      await writeFile(fileOf(key), bytes);
    },
    get: key => readFile(fileOf(key)).catch(() => null),
    remove: key => rm(fileOf(key), { force: true }),
    async list(prefix): Promise<string[]> {
      const names = await readdir(fileOf(prefix)).catch(() => []);
      return names.map(name => prefix + name);
    },
  };
}
