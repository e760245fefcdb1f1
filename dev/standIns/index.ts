import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK, originOf } from '../ports';

import { appleRoute } from './apple';
import { forecastRoute } from './forecast';
import { mailInbox } from './mail';
import { photosRoute } from './photos';
import { smsRoute } from './sms';

import type { Answer, Log, Route } from './route';
import type { Ports } from '../ports';
import type { IncomingMessage } from 'node:http';

type Options = { ports: Pick<Ports, 'standIns' | 'smtp'>; dataDir: string; log: Log };

async function answer(
  routes: Record<string, Route>,
  request: IncomingMessage,
): Promise<Answer> {
  // Parsing resolves every "..", so no path leaves its route.
  const { pathname, searchParams } = new URL(`http://${LOOPBACK}${request.url}`);
  const prefix = Object.keys(routes).find(each => `${pathname}/`.startsWith(`${each}/`));
  if (!prefix) {
    return { status: 404 };
  }
  return routes[prefix]({
    method: request.method ?? 'GET',
    path: pathname.slice(prefix.length),
    query: searchParams,
    body: await text(request),
  });
}

/** Serves, on loopback, what stands in for each outside service. */
export async function startStandIns({
  ports,
  dataDir,
  log,
}: Options): Promise<{ close(): Promise<void> }> {
  const mail = mailInbox(line => log(`${line}: ${originOf(ports.standIns)}/mail`));
  const routes: Record<string, Route> = {
    '/apple': appleRoute(log),
    '/forecast': forecastRoute,
    '/mail': mail.route,
    '/photos': photosRoute(dataDir),
    '/sms': smsRoute(log),
  };
  const http = createServer(async (request, response) => {
    const { status, headers, body } = await answer(routes, request).catch(
      (error): Answer => ({ status: 500, body: String(error) }),
    );
    response.writeHead(status, headers).end(body);
  });
  mail.smtp.on('error', error => log(`SMTP: ${error.message}`));
  await once(http.listen(ports.standIns, LOOPBACK), 'listening');
  await once(mail.smtp.listen(ports.smtp, LOOPBACK), 'listening');
  return {
    async close(): Promise<void> {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await Promise.all([
        closed,
        new Promise<void>(resolve => mail.smtp.close(() => resolve())),
      ]);
    },
  };
}
