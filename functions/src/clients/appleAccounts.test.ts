import { generateKeyPairSync, verify } from 'node:crypto';

import { setUpLocalServer } from '../../../test/support/localServer';

import { appleAccounts } from './appleAccounts';

const apple = setUpLocalServer();
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const revoke = () =>
  appleAccounts({
    url: apple.url,
    teamId: 'TEAM',
    keyId: 'KEY',
    clientId: 'vn.duocmua.app',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }).revoke('a&code');

test('exchanges the code and revokes the token, under a secret signed with our key', async () => {
  apple.answers.push({ status: 200, body: '{"refresh_token":"r1"}' });
  expect(await revoke()).toBe('revoked');

  expect(apple.received.map(({ url }) => url)).toEqual(['/auth/token', '/auth/revoke']);
  const [exchange, revocation] = apple.received.map(({ body }) =>
    Object.fromEntries(new URLSearchParams(String(body))),
  );
  expect(exchange).toMatchObject({
    client_id: 'vn.duocmua.app',
    grant_type: 'authorization_code',
    code: 'a&code',
  });
  expect(revocation).toMatchObject({ token: 'r1', token_type_hint: 'refresh_token' });

  const parts = exchange.client_secret.split('.');
  const [header, claims, signature] = parts.map(part => Buffer.from(part, 'base64url'));
  expect(JSON.parse(header)).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(JSON.parse(claims)).toMatchObject({
    iss: 'TEAM',
    sub: 'vn.duocmua.app',
    aud: 'https://appleid.apple.com',
  });
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(`${parts[0]}.${parts[1]}`), key, signature)).toBe(
    true,
  );
});

test('a spent code is told apart from a wrong key', async () => {
  apple.answers.push(
    { status: 400, body: '{"error":"invalid_grant"}' },
    { status: 400, body: '{"error":"invalid_client"}' },
  );
  expect(await revoke()).toBe('codeRefused');
  await expect(revoke()).rejects.toThrow('invalid_client');
});

test('a failed revocation is an error', async () => {
  apple.answers.push({ status: 200, body: '{"refresh_token":"r1"}' }, { status: 500 });
  await expect(revoke()).rejects.toThrow('Apple answered 500');
});
