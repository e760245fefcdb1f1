import { PHOTO_HEADERS } from '../../functions/src/clients/s3Bucket';

import { folderBucket } from './folderBucket';

import type { Route } from './route';

/** The bucket's public side: anyone may read a file, and nobody may list or write. */
export function photosRoute(dataDir: string): Route {
  const bucket = folderBucket(dataDir);
  return async ({ method, path }) => {
    if (method !== 'GET' && method !== 'HEAD') {
      return { status: 403 };
    }
    const body = await bucket.get(path);
    return body
      ? {
          status: 200,
          headers: { ...PHOTO_HEADERS, 'Access-Control-Allow-Origin': '*' },
          body,
        }
      : { status: 404 };
  };
}
