import { changeRole, ownerOf, readCard } from '../functions/src/moderation';

import { openProject } from './script/openProject';
import { runScript } from './script/runScript';

import type { Given } from './script/runScript';

const USAGE = `Usage: npm run -s editor -- WHO --project ID [--revoke]

Makes a member an editor of that Firebase project, with the operator's own credentials.
WHO is their phone number, or the referral code in their left menu.

  --revoke  take the role away instead`;

async function run({ words, project, has }: Given): Promise<string> {
  const revoke = has('revoke');
  // A phone number is often typed in groups.
  const who = words.join(' ');
  if (!who || !project) {
    throw new Error(USAGE);
  }
  const services = openProject(project);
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
  return `${JSON.stringify(member.displayName)} (${member.referralCode}) is ${revoke ? 'not ' : ''}an editor of ${project}.`;
}

runScript({ usage: USAGE, flags: ['revoke'], run });
