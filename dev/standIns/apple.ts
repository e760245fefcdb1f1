import { generateKeyPairSync } from 'node:crypto';

import { json } from './route';

import type { Log, Route } from './route';

/** In the form of the .p8 file that Apple gives a team. */
export function throwawayKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Apple's code exchange and revocation. GET lists the tokens revoked. */
export function appleRoute(log: Log): Route {
  const revoked: string[] = [];
  return ({ method, path, body }) => {
    if (method !== 'POST') {
      return json(revoked);
    }
    const { code, token } = Object.fromEntries(new URLSearchParams(body));
    if (path === '/auth/token' && code) {
      return json({ refresh_token: `refresh-${code}` });
    }
    if (path === '/auth/revoke' && token) {
      revoked.push(token);
      log('An Apple token was revoked.');
      return { status: 200 };
    }
    return json({ error: 'invalid_request' }, 400);
  };
}
