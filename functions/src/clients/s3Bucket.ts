import { AwsClient } from 'aws4fetch';

import { bodyOf, guarded } from './http';

import type { Bucket } from '../core';

type S3Settings = {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

const SERVICE = 'The photo bucket';

/** A key never gets other bytes, so a phone need not ask for a photo twice. */
export const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=31536000, immutable',
};

export function s3Bucket({ url, ...credentials }: S3Settings): Bucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const send = (path: string, init?: RequestInit): Promise<Response> =>
    client.fetch(`${url}/${path}`, guarded(init));

  async function bodyIfPresent(response: Response): Promise<Buffer | null> {
    if (response.status !== 404) {
      return bodyOf(SERVICE, response);
    }
    await response.body?.cancel();
    return null;
  }

  return {
    async put(key, bytes): Promise<void> {
      await bodyOf(
        SERVICE,
        await send(key, { method: 'PUT', headers: PHOTO_HEADERS, body: bytes }),
      );
    },
    async get(key): Promise<Buffer | null> {
      return bodyIfPresent(await send(key));
    },
    async remove(key): Promise<void> {
      await bodyIfPresent(await send(key, { method: 'DELETE' }));
    },
    async list(prefix): Promise<string[]> {
      const listing = await bodyOf(
        SERVICE,
        await send(`?${new URLSearchParams({ 'list-type': '2', prefix })}`),
      );
      // Our keys hold no character that XML escapes.
      return Array.from(
        listing.toString().matchAll(/<Key>([^<]+)<\/Key>/g),
        match => match[1],
      );
    },
  };
}
