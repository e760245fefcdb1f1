import { callWrite, changeLocal, defineSource, fetchPage } from '@/api';

import type { LocalValue } from '@/api';
import type { LinkReferral, Referral } from '@duocmua/domain/accounts';

export const referralStepPassed: LocalValue<boolean> = {
  name: 'referralStepPassed',
  scope: 'personal',
  initial: false,
};

export function passReferralStep(isPassed: boolean): Promise<void> {
  return changeLocal(referralStepPassed, () => isPassed);
}

/** Answers the referrer's name. */
export async function linkReferral(code: string): Promise<string> {
  const { referrerName } = await callWrite<LinkReferral>('linkReferral', { code });
  await passReferralStep(true);
  return referrerName;
}

export const referralsSource = defineSource({
  name: 'referrals',
  scope: 'personal',
  fetch: (referrerId: string, cursor) =>
    fetchPage<Referral>(
      {
        path: 'referrals',
        where: [['referrerId', '==', referrerId]],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});
