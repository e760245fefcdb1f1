import { DocumentDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { photoKey, thumbnailOf } from '@duocmua/domain/photos';

import { removePath } from '@/device/native/files';

import type { MediaStore } from '@/device';

export const FOLDER_URL = `file://${DocumentDirectoryPath}/media`;

const toHex = (text: string): string =>
  text.replace(/./g, letter => letter.charCodeAt(0).toString(16));

/** Keeps photos in the app's own folder, so only this phone sees them. */
export const folderMediaStore: MediaStore = {
  put: async ({ id, base64 }, onProgress) => {
    const url = `${FOLDER_URL}/local/${toHex(id)}.jpg`;
    await mkdir(`${FOLDER_URL}/local`);
    await Promise.all(
      [url, thumbnailOf(url)].map(path => writeFile(path, base64, 'base64')),
    );
    onProgress?.(1);
    return url;
  },
  remove: async url => {
    if (photoKey(url, FOLDER_URL)) {
      await Promise.all([url, thumbnailOf(url)].map(removePath));
    }
  },
};
