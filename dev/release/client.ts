import { deployedName, FUNCTIONS_REGION } from '@duocmua/domain/calls';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import { LOOPBACK, originOf, PROJECT_ID } from '../ports';

import type { Ports } from '../ports';
import type { Call } from '@duocmua/domain/calls';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';

export type Client = {
  auth: Auth;
  db: Firestore;
  call<C extends Call>(name: C['name'], input: C['input']): Promise<C['output']>;
};

/** The SDK that the app uses, with no more rights than the app has. */
export function connectClient(ports: Ports): Client {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'dev' });
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, originOf(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  return {
    auth,
    db,
    call: async (name, input) =>
      (await httpsCallable(functions, deployedName(name))(input)).data,
  };
}
