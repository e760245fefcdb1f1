import { deployedName, FUNCTIONS_REGION } from '@duocmua/domain/calls';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectLiveEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK, portsFrom, PROJECT_ID } from '../ports';

import type { AppServices } from '@/app';

const origin = (port: number): string => `http://${LOOPBACK}:${port}`;

/** Points the app at the emulators and stand-ins that `npm run dev` starts. */
export function localStack(basePort: number): Pick<AppServices, 'settings' | 'connect'> {
  const ports = portsFrom(basePort);
  return {
    settings: {
      firebase: { projectId: PROJECT_ID, apiKey: 'emulator' },
      photoBaseUrl: `${origin(ports.standIns)}/photos`,
      publicBaseUrl: `${origin(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${deployedName('pages')}`,
      contactEmail: 'hotro@duocmua.example',
    },
    connect: {
      auth: auth =>
        connectAuthEmulator(auth, origin(ports.auth), { disableWarnings: true }),
      functions: functions =>
        connectFunctionsEmulator(functions, LOOPBACK, ports.functions),
      firestore: db => connectFirestoreEmulator(db, LOOPBACK, ports.firestore),
      liveFirestore: db => connectLiveEmulator(db, LOOPBACK, ports.firestore),
    },
  };
}
