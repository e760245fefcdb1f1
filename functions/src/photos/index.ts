import { putPhoto, removePhoto } from './calls';

import type { Feature } from '../core';

export { copyPhoto, removeAllPhotos, removePhotos, storePhoto } from './store';
export { loadSharp, readUpload, uploadField } from './upload';
export type { Upload } from './upload';

export const photos: Feature = { callables: [putPhoto, removePhoto] };
