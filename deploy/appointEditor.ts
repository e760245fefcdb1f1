import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { changeRole, ownerOf, readCard } from '../functions/src/moderation';

const USAGE = `Usage: npm run -s editor -- WHO --project ID [--revoke]

Makes a member an editor of that Firebase project, with the operator's own credentials.
WHO is their phone number, or the referral code in their left menu.

  --revoke  take the role away instead`;

async function run(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      revoke: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { project: projectId, revoke, help } = values;
  // A phone number is often typed in groups.
  const who = positionals.join(' ');
  if (help) {
    return USAGE;
  }
  if (!who || !projectId) {
    throw new Error(USAGE);
  }
  const app = initializeApp({ projectId });
  const services = {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: { now: Date.now },
  };
  const userId = await ownerOf(services, who);
  const member = userId && (await readCard(services, userId));
  if (!member) {
    throw new Error(
      `No member has the phone number or referral code ${who}. They must sign in and finish their profile first.`,
    );
  }
  if (member.banned && !revoke) {
    throw new Error(
      `The member with the code ${member.referralCode} is banned. Unban them first.`,
    );
  }
  await changeRole(services, {
    userId,
    role: 'editor',
    isGranted: !revoke,
    editor: null,
  });
  // Quoted, so that a name can't carry control codes to the terminal.
  return `${JSON.stringify(member.displayName)} (${member.referralCode}) is ${revoke ? 'not ' : ''}an editor of ${projectId}.`;
}

run().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
