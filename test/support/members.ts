import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { CODE_ALPHABET } from '@duocmua/domain/codes';

import { buildMember, saveMember } from '../../dev/seed/accounts';
import { createRandom } from '../../dev/seed/random';

import { unique, uniqueId, uniquePhone } from './unique';

import type { Admin } from '../../dev/admin';
import type { Member } from '@duocmua/domain/accounts';

/** With `termsAcceptedAt: null`, someone who hasn't finished Profile setup. */
export type MemberOptions = { [Field in keyof Member]?: Member[Field] | null };

export type TestMember = Member & { phone: string };

export function newMember(options?: MemberOptions): Member {
  const id = uniqueId();
  return buildMember({
    id,
    displayName: unique('Chú Ba'),
    referralCode: createRandom(id).letters(
      CODE_ALPHABET,
      ACCOUNT_LIMITS.referralCodeLength,
    ),
    createdAt: Date.now(),
    ...(options as Partial<Member>),
  });
}

export async function makeMember(
  admin: Admin,
  options?: MemberOptions,
): Promise<TestMember> {
  const member = { phone: uniquePhone(), ...newMember(options) };
  await saveMember(admin, member, member.phone);
  return member;
}
