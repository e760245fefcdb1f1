import { isMember, referralCodeField } from '@duocmua/domain/accounts';
import { MEMBER_GROUPS, toMemberCard } from '@duocmua/domain/moderation';
import { isPastCancelling } from '@duocmua/domain/privacy';
import { SEARCH_LIMITS, searchTextField } from '@duocmua/domain/search';
import { phoneField } from '@duocmua/domain/signIn';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, DOCUMENT_ID, readAccount } from '../core';
import { findPhoneUser } from '../signIn';

import { namesMatching } from './names';

import type { Services } from '../core';
import type {
  FindMembers,
  GetMember,
  MemberCard,
  MemberQuery,
} from '@duocmua/domain/moderation';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

type Stores = Pick<Services, 'db' | 'auth'>;

export async function readCard(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  uid: string,
  transaction?: Transaction,
): Promise<MemberCard | null> {
  const account = await readAccount(db, uid, transaction);
  // The purge bans an account while it works, and no editor may undo that.
  return isMember(account) && !isPastCancelling(account, clock.now())
    ? toMemberCard(account)
    : null;
}

/** The owner of a phone number or a referral code, typed in any usual way. */
export async function ownerOf(
  { db, auth }: Stores,
  text: string,
): Promise<string | undefined> {
  const phone = phoneField.safeParse(text).data;
  if (phone) {
    return (await findPhoneUser(auth, phone))?.uid;
  }
  const code = referralCodeField.safeParse(text).data;
  return code && (await db.collection('referralCodes').doc(code).get()).get('userId');
}

function matching(db: Firestore, query: MemberQuery): Query | null {
  if ('text' in query) {
    return namesMatching(db, query.text);
  }
  return query.group === 'banned'
    ? db.collection('users').where('banned', '==', true)
    : db.collection('users').where('roles', 'array-contains', query.group);
}

async function findIds(
  stores: Stores,
  { query, cursor }: FindMembers['input'],
): Promise<string[]> {
  const owner = 'text' in query && (await ownerOf(stores, query.text));
  if (owner) {
    return [owner];
  }
  const page = matching(stores.db, query)
    ?.orderBy(DOCUMENT_ID)
    .select()
    .limit(SEARCH_LIMITS.pageSize);
  const found = await (cursor ? page?.startAfter(cursor) : page)?.get();
  return found?.docs.map(({ id }) => id) ?? [];
}

export const findMembers = callable<FindMembers>({
  name: 'findMembers',
  access: 'editor',
  input: z.object({
    query: z.union([
      z.object({ text: searchTextField }),
      z.object({ group: z.enum(MEMBER_GROUPS) }),
    ]),
    cursor: idField.nullable(),
  }),
  async handle(input, context) {
    const ids = await findIds(context, input);
    const cards = await Promise.all(ids.map(uid => readCard(context, uid)));
    return {
      rows: cards.filter(card => card !== null),
      next: ids[SEARCH_LIMITS.pageSize - 1] ?? null,
    };
  },
});

export const getMember = callable<GetMember>({
  name: 'getMember',
  access: 'editor',
  input: z.object({ userId: idField }),
  handle: ({ userId }, context) => readCard(context, userId),
});
