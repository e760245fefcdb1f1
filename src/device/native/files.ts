import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { Files } from '../ports';

const pathOf = (...parts: string[]): string =>
  [DocumentDirectoryPath, 'kept', ...parts].join('/');

export async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export const files: Files = {
  write: async (folder, name, base64) => {
    await mkdir(pathOf(folder), { NSURLIsExcludedFromBackupKey: true });
    await writeFile(pathOf(folder, name), base64, 'base64');
  },
  read: (folder, name) => readFile(pathOf(folder, name), 'base64'),
  address: async (folder, name) => `file://${pathOf(folder, name)}`,
  list: async folder => ((await exists(pathOf(folder))) ? readdir(pathOf(folder)) : []),
  remove: (folder, name) => removePath(pathOf(folder, name)),
};
