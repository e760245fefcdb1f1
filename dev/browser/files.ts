import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Files } from '@/device';

// In a browser each store is an IndexedDB database of its own.
const store = createAsyncStorage('files');

async function read(folder: string, name: string): Promise<string> {
  const base64 = await store.getItem(`${folder}/${name}`);
  if (base64 === null) {
    throw new Error(`No file ${folder}/${name}`);
  }
  return base64;
}

export const files: Files = {
  read,
  write: (folder, name, base64) => store.setItem(`${folder}/${name}`, base64),
  address: async (folder, name) => `data:image/jpeg;base64,${await read(folder, name)}`,
  list: async folder =>
    (await store.getAllKeys())
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
  remove: (folder, name) => store.removeItem(`${folder}/${name}`),
};
