import { isMember } from '@duocmua/domain/accounts';
import { formatDay, formatMoment } from '@duocmua/domain/dates';
import { cancelDeadline, purgeDay } from '@duocmua/domain/privacy';
import { phoneField } from '@duocmua/domain/signIn';

import { ensureAccount } from '../functions/src/accounts';
import { nullOn, readAccount } from '../functions/src/core';
import { fileDeletion } from '../functions/src/privacy';

import { openProject } from './script/openProject';
import { runScript } from './script/runScript';

import type { Given } from './script/runScript';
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

async function run({ words, project, has }: Given): Promise<string> {
  const who = words.join(' ').trim();
  if (!who || !project) {
    throw new Error(USAGE);
  }
  const services = openProject(project);
  const { uid } = await findUser(services.auth, who);
  // The purge finds people by their record, which a sign-in that was cut short may lack.
  const account =
    (await readAccount(services.db, uid)) ?? (await ensureAccount(services, uid));
  const name = isMember(account)
    ? JSON.stringify(account.displayName)
    : 'An unfinished sign-up';
  if (!has('confirm')) {
    return `${name} signs in with ${who}. Add --confirm to file the request.`;
  }
  const { requestedAt } = await fileDeletion(services.db, uid, Date.now());
  return `${name} will be purged on ${formatDay(purgeDay(requestedAt))}, unless they cancel in the app by ${formatMoment(cancelDeadline(requestedAt))}.`;
}

runScript({ usage: USAGE, flags: ['confirm'], run });
