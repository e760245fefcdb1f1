import { json } from './route';

import type { Log, Route } from './route';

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
