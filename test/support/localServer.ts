import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK, originOf } from '../../dev/ports';

import type { Answer } from '../../dev/standIns/route';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

type Received = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: Buffer };

export type LocalServer = { url: string; received: Received[]; answers: Answer[] };

/** For testing a real client: records each request and gives the next of `answers`, or 200. */
export function setUpLocalServer(): LocalServer {
  const local: LocalServer = { url: '', received: [], answers: [] };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    local.received.push({ method, url, headers, body: await buffer(request) });
    const answer = local.answers.shift() ?? { status: 200 };
    response.writeHead(answer.status, answer.headers).end(answer.body);
  });
  beforeAll(async () => {
    await once(server.listen(0, LOOPBACK), 'listening');
    local.url = originOf((server.address() as AddressInfo).port);
  });
  beforeEach(() => {
    Object.assign(local, { received: [], answers: [] });
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });
  return local;
}
