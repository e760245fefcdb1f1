import { setUpLocalServer } from '../../../test/support/localServer';

import { smsGateway } from './smsGateway';

const gateway = setUpLocalServer();
const message = { to: '+84912345678', text: '123456 "la" ma' };
const send = () =>
  smsGateway({ url: `${gateway.url}/send`, token: 'secret' }).send(message);

test('posts the message as JSON with the token', async () => {
  await send();
  const [{ body, ...request }] = gateway.received;
  expect(request).toMatchObject({
    method: 'POST',
    url: '/send',
    headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
  });
  expect(JSON.parse(body)).toEqual(message);
});

test('a refusal is an error that holds neither the number nor the code', async () => {
  gateway.answers.push({ status: 402, body: JSON.stringify(message) });
  await expect(send()).rejects.toThrow(/^The SMS gateway answered 402$/);
});

test('a redirect is not followed', async () => {
  gateway.answers.push({ status: 307, headers: { Location: `${gateway.url}/other` } });
  await expect(send()).rejects.toThrow();
  expect(gateway.received).toHaveLength(1);
});
