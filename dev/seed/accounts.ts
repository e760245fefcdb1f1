import { findPlace } from '@duocmua/domain/places';

import type { Services } from '../../functions/src/core';
import type { Member } from '@duocmua/domain/accounts';

type Needed = 'id' | 'displayName' | 'referralCode' | 'createdAt';

const TIMES = ['createdAt', 'termsAcceptedAt', 'pausedUntil', 'deletionRequestedAt'];
const PROFILE = [
  'displayName',
  'avatarUrl',
  'province',
  'formerProvince',
  'regionCode',
  'crops',
];

/** A rice farmer in Cần Thơ, but for what is given. */
export function buildMember(given: Pick<Member, Needed> & Partial<Member>): Member {
  const { province = '92', formerProvince = null } = given;
  const place = findPlace({ province, formerProvince });
  if (!place) {
    throw new Error(`There is no province ${province} with the part ${formerProvince}`);
  }
  return {
    authUid: given.id,
    roles: ['farmer'],
    referredBy: null,
    referralCount: 0,
    unreadNotices: 0,
    banned: false,
    pausedUntil: null,
    deletionRequestedAt: null,
    termsAcceptedAt: given.createdAt,
    avatarUrl: null,
    province,
    formerProvince,
    regionCode: place.regionCode,
    crops: ['rice'],
    ...given,
  };
}

/** `users/{uid}` as Firestore holds it. Until the terms are accepted it has no profile. */
export function storedAccount(member: Member): Record<string, unknown> {
  const absent = ['id', 'phone', ...(member.termsAcceptedAt === null ? PROFILE : [])];
  return Object.fromEntries(
    Object.entries(member)
      .filter(([field]) => !absent.includes(field))
      .map(([field, value]) => [
        field,
        TIMES.includes(field) && typeof value === 'number' ? new Date(value) : value,
      ]),
  );
}

/** Leaves what signing up leaves: the Auth user, its claims, the record and its code. */
export async function saveMember(
  { db, auth }: Pick<Services, 'db' | 'auth'>,
  member: Member,
  phoneNumber: string,
): Promise<void> {
  await auth.createUser({ uid: member.id, phoneNumber });
  await auth.setCustomUserClaims(member.id, { roles: member.roles });
  await db
    .batch()
    .create(db.doc(`users/${member.id}`), storedAccount(member))
    .create(db.doc(`referralCodes/${member.referralCode}`), { userId: member.id })
    .commit();
}
