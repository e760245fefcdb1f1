import { isMember } from '@duocmua/domain/accounts';

import { useViewer } from '@/api';

import type { Member, Role } from '@duocmua/domain/accounts';

/** Null for a guest, and for someone who hasn't finished Profile setup. */
export function useOptionalMember(): Member | null {
  return useViewer(({ account }) => (isMember(account) ? account : null));
}

/** For screens behind a gate. */
export function useMember(): Member {
  const member = useOptionalMember();
  if (!member) {
    throw new Error('This screen needs a gate in its routes entry');
  }
  return member;
}

/** Unlike the whole member, this doesn't change with every notice. */
export function useMemberId(): string | null {
  return useViewer(({ account }) => (isMember(account) ? account.id : null));
}

export function useHasRole(role: Role): boolean {
  return useViewer(({ account }) => isMember(account) && account.roles.includes(role));
}
