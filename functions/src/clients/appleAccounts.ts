import { sign } from 'node:crypto';

import { bodyOf, guarded } from './http';

import type { AppleAccounts } from '../core';

type AppleSettings = {
  url: string;
  teamId: string;
  keyId: string;
  clientId: string;
  privateKey: string;
};

const AUDIENCE = 'https://appleid.apple.com';
const SECRET_SECONDS = 300;

/** Apple takes a short-lived ES256 token, signed with the team's key, as the client secret. */
function clientSecret({ teamId, keyId, clientId, privateKey }: AppleSettings): string {
  const iat = Math.floor(Date.now() / 1000);
  const signed = [
    { alg: 'ES256', kid: keyId },
    { iss: teamId, sub: clientId, aud: AUDIENCE, iat, exp: iat + SECRET_SECONDS },
  ]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${signed}.${signature.toString('base64url')}`;
}

export function appleAccounts(settings: AppleSettings): AppleAccounts {
  function post(path: string, fields: Record<string, string>): Promise<Response> {
    const body = new URLSearchParams({
      client_id: settings.clientId,
      client_secret: clientSecret(settings),
      ...fields,
    });
    return fetch(settings.url + path, guarded({ method: 'POST', body }));
  }

  return {
    async revoke(code): Promise<'revoked' | 'codeRefused'> {
      const exchange = await post('/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      if (exchange.status === 400) {
        const { error } = (await exchange.json()) as { error: string };
        if (error === 'invalid_grant') {
          return 'codeRefused';
        }
        throw new Error(`Apple answered ${error}`);
      }
      const { refresh_token: token } = JSON.parse(
        (await bodyOf('Apple', exchange)).toString(),
      );
      await bodyOf(
        'Apple',
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
      );
      return 'revoked';
    },
  };
}
