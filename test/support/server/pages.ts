import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK, originOf } from '../../../dev/ports';

import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export type PageAnswer = {
  status: number;
  headers: Record<string, string>;
  body: string;
};

/** Asks a request handler for one page, over real HTTP. */
export async function requestPage(
  handler: RequestListener,
  path: string,
  init?: RequestInit,
): Promise<PageAnswer> {
  const server = createServer(handler);
  await once(server.listen(0, LOOPBACK), 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    const response = await fetch(`${originOf(port)}${path}`, {
      redirect: 'manual',
      ...init,
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  } finally {
    server.close();
    server.closeAllConnections();
  }
}
