import { bodyOf, guarded } from './http';

import type { SmsSender } from '../core';

/** Posts `{ to, text }` as JSON with a bearer token. Any 2xx answer means that it was taken. */
export function smsGateway({ url, token }: { url: string; token: string }): SmsSender {
  return {
    async send({ to, text }): Promise<void> {
      const request = guarded({
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ to, text }),
      });
      await bodyOf('The SMS gateway', await fetch(url, request));
    },
  };
}
