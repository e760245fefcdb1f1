import { call, callWrite, defineSource, patchValue, refreshSources } from '@/api';

import { auditLog } from './audit';

import type {
  FindMembers,
  GetMember,
  MemberCard,
  MemberQuery,
  SetBanned,
  SetExpert,
} from '@duocmua/domain/moderation';

export const groupMembers = defineSource({
  name: 'groupMembers',
  scope: 'personal',
  fetch: (query: MemberQuery, cursor) =>
    call<FindMembers>('findMembers', { query, cursor }),
});

/** A search may be for a phone number, which shouldn't stay on the editor's phone. */
export const foundMembers = defineSource({
  ...groupMembers,
  name: 'foundMembers',
  keep: 0,
});

export const memberCard = defineSource({
  name: 'memberCard',
  scope: 'personal',
  keep: 5,
  fetch: (userId: string) => call<GetMember>('getMember', { userId }),
});

async function show(card: MemberCard): Promise<void> {
  await patchValue(memberCard, card.id, () => card);
  refreshSources(groupMembers, foundMembers, auditLog);
}

export async function setExpert(userId: string, isExpert: boolean): Promise<void> {
  await show(await callWrite<SetExpert>('setExpert', { userId, isExpert }));
}

export async function setBanned(userId: string, isBanned: boolean): Promise<void> {
  await show(await callWrite<SetBanned>('setBanned', { userId, isBanned }));
}
