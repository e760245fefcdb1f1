import { newMember } from '../members';

import type { Member, Role } from '@duocmua/domain/accounts';

export const SIGNED_IN = [
  'owner',
  'farmer',
  'expert',
  'editor',
  'demoted',
  'banned',
  'paused',
  'deleted',
] as const;

export const EVERYONE = ['guest', ...SIGNED_IN] as const;

export type Person = (typeof EVERYONE)[number];

/** The owner in every standing, which a rule that checks only the uid lets in. */
export const THEMSELVES: Person[] = ['owner', 'banned', 'paused', 'deleted'];

/** The owner while the account exists. */
export const ANY_OWNER: Person[] = ['owner', 'banned', 'paused'];

export type Scene = {
  /** Who the token says is asking. */
  caller: Member | null;
  /** The caller's account as it stands now, which a token outlives. */
  record: Member | null;
  /** Whose document is asked for. */
  owner: Member;
};

const FAR_FUTURE = Date.UTC(2100, 0);

/** The banned, paused and deleted try a document of their own; the others try the owner's. */
export function castScenes(ownerRole?: Role): Record<Person, Scene> {
  const roles: Role[] = ownerRole ? ['farmer', ownerRole] : ['farmer'];
  const owner = newMember({ roles });
  const own: Scene = { caller: owner, record: owner, owner };
  const other = (...held: Role[]): Scene => {
    const caller = newMember({ roles: ['farmer', ...held] });
    return { caller, record: caller, owner };
  };
  const formerStaff = ownerRole ? own : other('expert', 'editor');
  return {
    guest: { caller: null, record: null, owner },
    owner: own,
    farmer: other(),
    expert: other('expert'),
    editor: other('editor'),
    demoted: { ...formerStaff, record: { ...formerStaff.caller!, roles: ['farmer'] } },
    banned: { ...own, record: { ...owner, banned: true } },
    paused: { ...own, record: { ...owner, pausedUntil: FAR_FUTURE } },
    deleted: { ...own, record: null },
  };
}
