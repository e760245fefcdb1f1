import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { LOOPBACK } from '../ports';

import { createBundler } from './bundler';
import { ROOT } from './layout';
import { Problem } from './lifetime';

import type { BundlerOptions } from './bundler';
import type { Ports } from '../ports';
import type { ServerResponse } from 'node:http';

// Only these leave the project's folder, so that no setting or key can be asked for.
const ASSET_TYPES: Record<string, string> = {
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
  '.svg': 'image/svg+xml',
};

async function sendFile(
  response: ServerResponse,
  file: string,
  type: string | undefined,
): Promise<void> {
  const content = type && (await readFile(path.join(ROOT, file)).catch(() => null));
  if (content) {
    response.writeHead(200, { 'Content-Type': type }).end(content);
  } else {
    response.writeHead(404).end();
  }
}

export function appAddress(ports: Ports): string {
  return `http://localhost:${ports.app}`;
}

export async function serveApp(ports: Ports, options: BundlerOptions): Promise<void> {
  const sendBundle = createBundler(options);
  const server = createServer((request, response) => {
    // Parsing resolves every "..", so the path stays inside the project.
    const { pathname } = new URL(`${appAddress(ports)}${request.url}`);
    if (pathname === '/app.js' || pathname === '/app.map') {
      sendBundle(request, response);
    } else if (pathname.startsWith('/assets/')) {
      const file = pathname.slice('/assets/'.length);
      sendFile(response, file, ASSET_TYPES[path.extname(file)]);
    } else {
      sendFile(response, 'dev/browser/index.html', 'text/html; charset=utf-8');
    }
  });
  await once(server.listen(ports.app, LOOPBACK), 'listening');
}

/** Waits until the app is bundled. */
export async function buildApp(ports: Ports): Promise<void> {
  // `fetch` gives up after five minutes, which a first bundle on a slow machine can take.
  const [response] = await once(
    get(`http://${LOOPBACK}:${ports.app}/app.js`),
    'response',
  );
  const body = await text(response);
  if (response.statusCode !== 200) {
    throw new Problem(`The app doesn't bundle: ${JSON.parse(body).message}`);
  }
}
