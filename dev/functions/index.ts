import { FUNCTIONS_REGION } from '@duocmua/domain/calls';
import { requireSetting } from '@duocmua/domain/settings';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { portsFrom } from '../ports';

import { fixAnswer, withFixedAnswers } from './fixedAnswers';
import { withReadCounts } from './readCounts';
import { readMessagesBeforeRequests } from './requestOrder';
import { devServices } from './services';

import type { Services } from '../../functions/src/core';

const options = { region: FUNCTIONS_REGION };

// The emulator runs every function in one process, so they all see this.
let aheadMs = 0;

readMessagesBeforeRequests();
initializeApp();

let services: Services;

// The emulator lists the functions before it gives them their environment.
onInit(() => {
  const local = devServices({
    ports: portsFrom(Number(requireSetting('DUOCMUA_PORT', process.env.DUOCMUA_PORT))),
    dataDir: requireSetting('DUOCMUA_DATA_DIR', process.env.DUOCMUA_DATA_DIR),
    clock: { now: () => Date.now() + aheadMs },
  });
  services = { ...local, classifier: withFixedAnswers(local.classifier) };
});

const { functions, jobs } = createFunctions(() => services);

export const api = withReadCounts(functions);

/** `?name=X` runs that scheduled job and no name runs all, since the emulator runs none. */
export const runJob = onRequest(options, async ({ query }, response) => {
  const names = Object.keys(jobs).filter(name => !query.name || name === query.name);
  for (const name of names) {
    await jobs[name]();
  }
  response.status(names.length > 0 ? 200 : 404).json(names);
});

/** `?aheadMs=N` puts the functions' clock that far ahead. The rules keep the real time. */
export const setClock = onRequest(options, ({ query }, response) => {
  const asked = Number(query.aheadMs);
  if (Number.isFinite(asked)) {
    aheadMs = asked;
    response.json({ now: services.clock.now() });
  } else {
    response.status(400).send('aheadMs must be a number');
  }
});

/** Takes a classifier's answer as JSON, and answers the size of photo that will get it. */
export const fixDiagnosis = onRequest(options, ({ body }, response) => {
  response.json(fixAnswer(body));
});
