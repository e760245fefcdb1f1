import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { CODE_ALPHABET } from '@duocmua/domain/codes';
import { DAY_MS } from '@duocmua/domain/dates';

import { listReferral } from '../../functions/src/accounts/referrals';

import { buildMember, saveMember } from './accounts';
import { NEIGHBOURS, TEST_LOGINS } from './profiles';
import { createRandom } from './random';

import type { SampleProfile } from './profiles';
import type { Services } from '../../functions/src/core';
import type { Member } from '@duocmua/domain/accounts';

/** The three test logins, and a dozen other farmers from every region. */
export type People = Record<keyof typeof TEST_LOGINS, Member> & { others: Member[] };

const REFERRED_BY_FARMER = 4;

export async function seedPeople(services: Services): Promise<People> {
  const random = createRandom('people');

  async function join(
    { phone, ...profile }: SampleProfile & { phone: string },
    daysAgo: number,
    referredBy: string | null = null,
  ): Promise<Member> {
    const member = buildMember({
      ...profile,
      id: random.id(),
      referralCode: random.letters(CODE_ALPHABET, ACCOUNT_LIMITS.referralCodeLength),
      createdAt: services.clock.now() - daysAgo * DAY_MS,
      referredBy,
    });
    await saveMember(services, member, phone);
    if (referredBy) {
      await listReferral(services.db, member.id);
    }
    return member;
  }

  const people: People = {
    editor: await join(TEST_LOGINS.editor, 400),
    expert: await join(TEST_LOGINS.expert, 380),
    farmer: await join(TEST_LOGINS.farmer, 320),
    others: [],
  };
  for (const [position, profile] of NEIGHBOURS.entries()) {
    const phone = `+84900000${101 + position}`;
    const referrer = position < REFERRED_BY_FARMER ? people.farmer.id : null;
    people.others.push(
      await join({ ...profile, phone }, random.between(130, 300), referrer),
    );
  }
  return people;
}
