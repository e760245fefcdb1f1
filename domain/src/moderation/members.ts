import type { Member } from '../accounts';
import type { Call } from '../calls';

const CARD_FIELDS = [
  'id',
  'displayName',
  'avatarUrl',
  'province',
  'formerProvince',
  'crops',
  'roles',
  'referralCode',
  'banned',
  'pausedUntil',
  'createdAt',
] as const;

/** All that an editor is told about a member. */
export type MemberCard = Pick<Member, (typeof CARD_FIELDS)[number]>;

export function toMemberCard(member: Member): MemberCard {
  return Object.fromEntries(
    CARD_FIELDS.map(field => [field, member[field]]),
  ) as MemberCard;
}

export const MEMBER_GROUPS = ['expert', 'editor', 'banned'] as const;

export type MemberGroup = (typeof MEMBER_GROUPS)[number];

/** `text` is a name, a referral code or a phone number. */
export type MemberQuery = { text: string } | { group: MemberGroup };

export type FindMembers = Call<
  'findMembers',
  { query: MemberQuery; cursor: string | null },
  { rows: MemberCard[]; next: string | null }
>;

export type GetMember = Call<'getMember', { userId: string }, MemberCard | null>;

export type SetExpert = Call<
  'setExpert',
  { userId: string; isExpert: boolean },
  MemberCard
>;

export type SetBanned = Call<
  'setBanned',
  { userId: string; isBanned: boolean },
  MemberCard
>;
