import { putPhoto, removePhoto } from './calls';
import { sweepUploads, UPLOADS } from './unusedUploads';

import type { Feature } from '../core';

export { copyPhoto, removeAllPhotos, removePhotos, storePhoto } from './store';
export { loadSharp, readUpload, uploadField } from './upload';
export type { Upload } from './upload';

export const photos: Feature = {
  callables: [putPhoto, removePhoto],
  jobs: { sweepUploads },
  holdings: [
    { collection: UPLOADS, links: [{ user: 'userId', exported: true, purge: 'delete' }] },
  ],
};
