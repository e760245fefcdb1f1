import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { realServices, SECRET_NAMES, SETTING_NAMES } from './clients';
import { createFunctions } from './createFunctions';

import type { Services } from './core';

const secrets = SECRET_NAMES.map(name => defineSecret(name));
const params = [...SETTING_NAMES.map(name => defineString(name)), ...secrets];

// The ceiling on instances bounds what a flood can cost.
// The default 256 MiB leaves too little, beside the SDKs, for an instance's 80 requests.
setGlobalOptions({ secrets, maxInstances: 10, memory: '512MiB' });

const app = initializeApp();
let services: Services;

onInit(() => {
  services = realServices(
    app,
    Object.fromEntries(params.map(param => [param.name, param.value()])),
  );
});

export const api = createFunctions(() => services).functions;
