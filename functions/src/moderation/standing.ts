import { fault } from '@duocmua/domain/faults';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { setRoles } from '../accounts';
import { accountRef, callable, refusal } from '../core';

import { recordAct } from './audit';
import { readCard } from './findMembers';

import type { Services } from '../core';
import type { Member } from '@duocmua/domain/accounts';
import type { MemberCard, SetBanned, SetExpert } from '@duocmua/domain/moderation';
import type { Transaction } from 'firebase-admin/firestore';

type RoleChange = {
  userId: string;
  role: 'expert' | 'editor';
  isGranted: boolean;
  /** Null for the operator. */
  editor: Member | null;
};

async function requireCard(
  services: Pick<Services, 'db' | 'clock'>,
  uid: string,
  transaction?: Transaction,
): Promise<MemberCard> {
  const card = await readCard(services, uid, transaction);
  if (!card) {
    throw refusal('not-found');
  }
  return card;
}

export async function changeRole(
  services: Pick<Services, 'db' | 'auth' | 'clock'>,
  { userId, role, isGranted, editor }: RoleChange,
): Promise<MemberCard> {
  const { displayName: userName } = await requireCard(services, userId);
  const action = `${role}${isGranted ? 'Granted' : 'Revoked'}` as const;
  await setRoles(services, userId, { [role]: isGranted }, transaction =>
    recordAct(services, transaction, { action, editor, userId, userName }),
  );
  return requireCard(services, userId);
}

export const setExpert = callable<SetExpert>({
  name: 'setExpert',
  access: 'editor',
  input: z.object({ userId: idField, isExpert: z.boolean() }),
  handle: ({ userId, isExpert }, context) =>
    changeRole(context, {
      userId,
      role: 'expert',
      isGranted: isExpert,
      editor: context.account,
    }),
});

export const setBanned = callable<SetBanned>({
  name: 'setBanned',
  access: 'editor',
  input: z.object({ userId: idField, isBanned: z.boolean() }),
  handle: ({ userId, isBanned }, context) =>
    context.db.runTransaction(async transaction => {
      const card = await requireCard(context, userId, transaction);
      // The caller is an editor too, so this also keeps them from locking themself out.
      if (isBanned && card.roles.includes('editor')) {
        throw refusal('permission-denied', fault('moderation.fault.editorBan'));
      }
      if (card.banned !== isBanned) {
        transaction.update(accountRef(context.db, userId), { banned: isBanned });
        recordAct(context, transaction, {
          action: isBanned ? 'banned' : 'unbanned',
          editor: context.account,
          userId,
          userName: card.displayName,
        });
      }
      return { ...card, banned: isBanned };
    }),
});
