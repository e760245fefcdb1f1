import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { removePath } from './files';

import type { ShareSheet } from '../ports';

export const share: ShareSheet = {
  text: async message => {
    await Share.open({ message, failOnCancel: false });
  },
  file: async ({ name, mimeType, content, encoding }) => {
    const folder = `${CachesDirectoryPath}/shared`;
    const path = `${folder}/${name.replace(/[^\w.-]+/g, '-')}`;
    // The last file goes only now, since the other app reads it after the sheet has closed.
    await removePath(folder);
    await mkdir(folder);
    await writeFile(path, content, encoding);
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
