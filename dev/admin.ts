import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK, PROJECT_ID } from './ports';

import type { Ports } from './ports';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type Admin = { db: Firestore; auth: Auth; close(): Promise<void> };

/** The Admin SDK on a local stack. It can be pointed at emulators only through the environment. */
export function connectAdmin(ports: Ports, projectId: string = PROJECT_ID): Admin {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId });
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    close: () => db.terminate().then(() => deleteApp(app)),
  };
}
