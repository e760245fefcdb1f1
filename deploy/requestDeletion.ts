import { parseArgs } from 'node:util';

import { isMember } from '@duocmua/domain/accounts';
import { formatDay, formatMoment } from '@duocmua/domain/dates';
import { cancelDeadline, purgeDay } from '@duocmua/domain/privacy';
import { phoneField } from '@duocmua/domain/signIn';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { ensureAccount } from '../functions/src/accounts';
import { nullOn, readAccount } from '../functions/src/core';
import { fileDeletion } from '../functions/src/privacy';

import type { Auth, UserRecord } from 'firebase-admin/auth';

const USAGE = `Usage: npm run -s delete-account -- WHO --project ID [--confirm]

Files a deletion request for someone who asked without the app, with the operator's own
credentials. WHO is the phone number or e-mail address that they sign in with.

  --confirm  file it; without this the account is only named`;

async function findUser(auth: Auth, who: string): Promise<UserRecord> {
  const phone = phoneField.safeParse(who).data;
  if (!phone && !who.includes('@')) {
    throw new Error(
      `${who} is neither a Vietnamese mobile number nor an e-mail address.`,
    );
  }
  const user = await (
    phone ? auth.getUserByPhoneNumber(phone) : auth.getUserByEmail(who)
  ).catch(nullOn('auth/user-not-found'));
  if (!user) {
    throw new Error(`Nobody signs in with ${who}.`);
  }
  return user;
}

async function run(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      confirm: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const who = positionals.join(' ').trim();
  if (values.help) {
    return USAGE;
  }
  if (!who || !values.project) {
    throw new Error(USAGE);
  }
  const app = initializeApp({ projectId: values.project });
  const services = {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: { now: Date.now },
  };
  const { uid } = await findUser(services.auth, who);
  // The purge finds people by their record, which a sign-in that was cut short may lack.
  const account =
    (await readAccount(services.db, uid)) ?? (await ensureAccount(services, uid));
  const name = isMember(account)
    ? JSON.stringify(account.displayName)
    : 'An unfinished sign-up';
  if (!values.confirm) {
    return `${name} signs in with ${who}. Add --confirm to file the request.`;
  }
  const { requestedAt } = await fileDeletion(services.db, uid, Date.now());
  return `${name} will be purged on ${formatDay(purgeDay(requestedAt))}, unless they cancel in the app by ${formatMoment(cancelDeadline(requestedAt))}.`;
}

run().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
