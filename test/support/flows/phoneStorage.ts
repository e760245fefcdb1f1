import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';

import { LOOPBACK, PROJECT_ID } from '../../../dev/ports';
import { appAddress } from '../../../dev/run/appServer';
import { readAccount } from '../../../functions/src/core';
import { ports } from '../stack';
import { uniqueId } from '../unique';

import type { Admin } from '../../../dev/admin';
import type { Language } from '@duocmua/domain/text';
import type { BrowserContextOptions } from '@playwright/test';

// The Auth SDK files its user under the API key that the browser entry uses.
const API_KEY = 'emulator';

export async function signedInUser(
  admin: Admin,
  uid: string,
): Promise<{ name: string; value: string }> {
  const auth = getAuth(
    initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY }, uniqueId()),
  );
  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithCustomToken(
    auth,
    await admin.auth.createCustomToken(uid),
  );
  await deleteApp(auth.app);
  return { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) };
}

/** What a phone holds after someone has signed in on it and chosen a language. */
export async function phoneStorage(
  admin: Admin,
  uid: string | undefined,
  language: Language,
): Promise<BrowserContextOptions['storageState']> {
  // Vietnamese is left unset, so that flows meet the app's own default.
  const records: { key: string; value: string }[] =
    language === 'vi' ? [] : [{ key: 'language', value: language }];
  if (uid) {
    const viewer = { uid, account: await readAccount(admin.db, uid) };
    records.push({ key: 'public/values/viewer', value: JSON.stringify(viewer) });
  }
  const entries = { name: 'entries', autoIncrement: false, indexes: [], records };
  const origin = {
    origin: appAddress(ports),
    localStorage: uid ? [await signedInUser(admin, uid)] : [],
    indexedDB: [{ name: 'app', version: 1, stores: [entries] }],
  };
  return { cookies: [], origins: [origin] };
}
