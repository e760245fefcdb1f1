import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Services } from '../../functions/src/core';

/** Uses the operator's own credentials. */
export function openProject(projectId: string): Pick<Services, 'db' | 'auth' | 'clock'> {
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app), clock: { now: Date.now } };
}
