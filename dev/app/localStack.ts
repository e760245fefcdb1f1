import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectLiveEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK, originOf, portsFrom, PROJECT_ID } from '../ports';
import { sharedSettings } from '../sharedSettings';

import type { AppServices } from '@/app';

/** Points the app at the emulators and stand-ins that `npm run dev` starts. */
export function localStack(basePort: number): Pick<AppServices, 'settings' | 'connect'> {
  const ports = portsFrom(basePort);
  return {
    settings: {
      firebase: { projectId: PROJECT_ID, apiKey: 'emulator' },
      ...sharedSettings(ports),
    },
    connect: {
      auth: auth =>
        connectAuthEmulator(auth, originOf(ports.auth), { disableWarnings: true }),
      functions: functions =>
        connectFunctionsEmulator(functions, LOOPBACK, ports.functions),
      firestore: db => connectFirestoreEmulator(db, LOOPBACK, ports.firestore),
      liveFirestore: db => connectLiveEmulator(db, LOOPBACK, ports.firestore),
    },
  };
}
