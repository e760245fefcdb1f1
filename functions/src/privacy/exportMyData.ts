import { z } from 'zod';

import { callable, nullOn, refusal } from '../core';

import { heldRecords } from './heldRecords';

import type { ExportMyData, HeldRecord } from '@duocmua/domain/privacy';
import type { Auth } from 'firebase-admin/auth';

// Far below a callable's limit: a part has to cross poor 3G before its deadline.
const PART_BYTES = 400_000;

async function signInRecord(auth: Auth, uid: string): Promise<HeldRecord> {
  const user = await auth.getUser(uid).catch(nullOn('auth/user-not-found'));
  if (!user) {
    throw refusal('unauthenticated');
  }
  return {
    kind: 'signIn',
    path: `signIn/${uid}`,
    fields: {
      phoneNumber: user.phoneNumber ?? null,
      email: user.email ?? null,
      providers: user.providerData.map(provider => provider.toJSON()),
      ...user.metadata.toJSON(),
    },
  };
}

export const exportMyData = callable<ExportMyData>({
  name: 'exportMyData',
  access: 'account',
  evenIfRestricted: true,
  input: z.object({ link: z.string(), after: z.string().max(400) }).nullable(),
  limit: { max: 300, per: 'hour' },
  async handle(from, context) {
    const records = from ? [] : [await signInRecord(context.auth, context.uid)];
    let bytes = 0;
    for await (const { record, cursor } of heldRecords(context, context.uid, from)) {
      records.push(record);
      bytes += Buffer.byteLength(JSON.stringify(record));
      if (bytes >= PART_BYTES) {
        return { records, next: cursor };
      }
    }
    return { records, next: null };
  },
});
