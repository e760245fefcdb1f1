import { nullOn } from '../core';

import type { Auth, UserRecord } from 'firebase-admin/auth';

export function findPhoneUser(auth: Auth, phone: string): Promise<UserRecord | null> {
  return auth.getUserByPhoneNumber(phone).catch(nullOn('auth/user-not-found'));
}

/** Auth makes the uid at random, so it says nothing of the number. */
export async function ensurePhoneUser(auth: Auth, phone: string): Promise<UserRecord> {
  return (
    (await findPhoneUser(auth, phone)) ??
    (await auth
      .createUser({ phoneNumber: phone })
      .catch(nullOn('auth/phone-number-already-exists'))) ??
    auth.getUserByPhoneNumber(phone)
  );
}
