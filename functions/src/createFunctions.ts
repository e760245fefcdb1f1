import { FUNCTIONS_REGION } from '@duocmua/domain/calls';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { servePages } from './core';
import { FEATURES } from './features';

import type { Context, Feature, Services } from './core';

export type Server = {
  /** What an entry point exports, by name. */
  functions: Record<string, unknown>;
  /** Each scheduled job as a plain function. */
  jobs: Record<string, () => Promise<void>>;
};

const region = FUNCTIONS_REGION;
const JOB_OPTIONS = {
  region,
  timeZone: 'Asia/Ho_Chi_Minh',
  timeoutSeconds: 540,
  retryCount: 3,
};
const TRIGGER_OPTIONS = { region, timeoutSeconds: 300, retry: true };

/** `services` is asked for only when a function runs, as secrets can't be read at deploy time. */
export function createFunctions(
  services: () => Services,
  features: Feature[] = FEATURES,
): Server {
  const holdings = features.flatMap(feature => feature.holdings ?? []);
  const pages = features.flatMap(feature => feature.pages ?? []);
  const context = (): Context => ({ ...services(), holdings });
  const server: Server = { functions: {}, jobs: {} };

  function add(name: string, cloudFunction: unknown): void {
    if (name in server.functions) {
      throw new Error(`Two functions are named ${name}`);
    }
    server.functions[name] = cloudFunction;
  }

  add(
    'pages',
    onRequest({ region, invoker: 'public' }, (request, response) =>
      servePages(pages, services(), request, response),
    ),
  );
  for (const { callables = [], triggers = {}, jobs = {} } of features) {
    for (const { name, options, run } of callables) {
      add(
        name,
        onCall({ region, ...options }, request => run(request, context())),
      );
    }
    for (const [name, { document, run }] of Object.entries(triggers)) {
      add(
        name,
        onDocumentWritten({ ...TRIGGER_OPTIONS, document }, event =>
          run(event, context()),
        ),
      );
    }
    for (const [name, { schedule, run }] of Object.entries(jobs)) {
      server.jobs[name] = (): Promise<void> => run(context());
      add(name, onSchedule({ ...JOB_OPTIONS, schedule }, server.jobs[name]));
    }
  }
  return server;
}
