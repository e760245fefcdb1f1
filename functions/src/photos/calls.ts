import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable } from '../core';

import { removePhotos, storePhoto } from './store';
import { noteUpload } from './unusedUploads';
import { readUpload, uploadField } from './upload';

import type { PutPhoto, RemovePhoto } from '@duocmua/domain/photos';

export const putPhoto = callable<PutPhoto>({
  name: 'putPhoto',
  // An avatar is sent before Profile setup ends.
  access: 'account',
  input: z.object({ id: idField, base64: uploadField }),
  limit: { max: 120, per: 'hour' },
  options: { memory: '1GiB', concurrency: 12 },
  async handle({ id, base64 }, context) {
    const url = await storePhoto(context, context.uid, id, await readUpload(base64));
    await noteUpload(context, context.uid, url);
    return { url };
  },
});

export const removePhoto = callable<RemovePhoto>({
  name: 'removePhoto',
  access: 'account',
  evenIfRestricted: true,
  input: z.object({ url: z.string().max(500) }),
  async handle({ url }, context) {
    await removePhotos(context, context.uid, [url]);
    return null;
  },
});
