import { FUNCTIONS_REGION } from '@duocmua/domain/calls';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { AppStore } from './store';
import type { AppSettings } from '@/config';
import type { Device, MediaStore } from '@/device';
import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore as LiveFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

/** Lets an entry point adjust each part of Firebase once, as it is made. */
type FirebaseHooks = {
  auth(auth: Auth): void;
  functions(functions: Functions): void;
  firestore(db: Firestore): void;
  liveFirestore(db: LiveFirestore): void;
};

export type AppServices = {
  device: Device;
  settings: AppSettings;
  mediaStore: MediaStore;
  connect?: FirebaseHooks;
};

type Connection = AppServices & { store: AppStore };

type Firebase = { app: FirebaseApp; auth: Auth; db: Firestore; functions: Functions };

let current: (Connection & { firebase?: Firebase }) | undefined;

export function openConnection(services: AppServices, store: AppStore): void {
  current = { ...services, store };
}

export function connection(): NonNullable<typeof current> {
  if (!current) {
    throw new Error('The app has not started');
  }
  return current;
}

function startFirebase({ device, settings, connect }: AppServices): Firebase {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence: device.authPersistence });
  // Lite makes one plain request a call, and holds no write back to land unseen later.
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  // Each failure reaches its caller, and the SDK would log every dropped request as well.
  setLogLevel('silent');
  connect?.auth(auth);
  connect?.firestore(db);
  connect?.functions(functions);
  return { app, auth, db, functions };
}

/** Started at first use, so that saved content is drawn before the SDK is evaluated. */
export function firebase(): Firebase {
  const open = connection();
  open.firebase ??= startFirebase(open);
  return open.firebase;
}
