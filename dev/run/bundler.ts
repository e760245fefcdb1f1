import { availableParallelism } from 'node:os';
import path from 'node:path';

import { ROOT } from './layout';
import { fail, onStop } from './lifetime';

import type { IncomingMessage, ServerResponse } from 'node:http';

export type BundlerOptions = {
  /** Whether edits reach the next request, or the first bundle stands. */
  watch: boolean;
  /** React's development build: slower, with its warnings. */
  debug?: boolean;
  minify?: boolean;
  /** Bundles nothing until asked, and then in this one process. */
  onDemand?: boolean;
};

const MOST_WORKERS = 4;

type Handler = (request: IncomingMessage, response: ServerResponse) => void;

async function startMetro({
  watch,
  debug = false,
  minify = false,
  onDemand,
}: BundlerOptions): Promise<Handler> {
  const { createConnectMiddleware, loadConfig, mergeConfig } = await import('metro');
  const config = mergeConfig(
    await loadConfig({ cwd: ROOT, config: path.join(ROOT, 'dev/metro.config.js') }),
    {
      maxWorkers: onDemand ? 1 : Math.min(availableParallelism(), MOST_WORKERS),
      reporter: {
        update: event => {
          if (watch && event.type === 'bundling_error') {
            console.error(event.error.message);
          }
        },
      },
    },
  );
  const metro = await createConnectMiddleware(config, { watch });
  onStop(metro.end);
  return (request, response) => {
    const part = request.url === '/app.map' ? 'map' : 'bundle';
    request.url = `/dev/browser/index.${part}?platform=web&dev=${debug}&minify=${minify}`;
    metro.metroServer.processRequest(request, response, fail);
  };
}

/** Answers requests for the browser bundle and its map. Metro starts with the first one. */
export function createBundler(options: BundlerOptions): Handler {
  let started: Promise<Handler> | undefined;
  return (request, response) => {
    started ??= startMetro(options);
    started.then(handle => handle(request, response), fail);
  };
}
