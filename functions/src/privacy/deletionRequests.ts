import { formatDay, formatMoment } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { cancelDeadline, isPastCancelling, purgeDay } from '@duocmua/domain/privacy';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { accountRef, callable, readAccount, refusal } from '../core';

import type { Services } from '../core';
import type { CancelDeletion, RequestDeletion } from '@duocmua/domain/privacy';
import type { Firestore } from 'firebase-admin/firestore';

// Each new request costs the operator an e-mail.
const LIMIT = { max: 20, per: 'day' } as const;

/** A request that is already on file keeps its date. */
export function fileDeletion(
  db: Firestore,
  uid: string,
  now: number,
): Promise<{ requestedAt: number; isNew: boolean }> {
  return db.runTransaction(async transaction => {
    const account = await readAccount(db, uid, transaction);
    if (!account) {
      throw refusal('not-found');
    }
    if (account.deletionRequestedAt !== null) {
      return { requestedAt: account.deletionRequestedAt, isNew: false };
    }
    transaction.update(accountRef(db, uid), { deletionRequestedAt: new Date(now) });
    return { requestedAt: now, isNew: true };
  });
}

async function revokeApple({ apple }: Services, code: string): Promise<void> {
  const outcome = await apple
    .revoke(code)
    .catch(error => logger.error('An Apple token was not revoked', error));
  if (outcome !== 'revoked') {
    throw refusal('unavailable', fault('privacy.fault.apple'));
  }
}

// No name or number, since the purge can't reach a mailbox.
function tellOperator(
  { mail, settings }: Services,
  uid: string,
  requestedAt: number,
): Promise<void> {
  return mail.send({
    to: settings.operatorEmail,
    subject: 'Được Mùa: có yêu cầu xóa tài khoản',
    text: [
      `Tài khoản ${uid} yêu cầu xóa lúc ${formatMoment(requestedAt)}.`,
      `Người dùng có thể hủy đến ${formatMoment(cancelDeadline(requestedAt))}.`,
      `Nếu không hủy, dữ liệu sẽ tự động bị xóa ngày ${formatDay(purgeDay(requestedAt))}.`,
    ].join('\n'),
  });
}

export const requestDeletion = callable<RequestDeletion>({
  name: 'requestDeletion',
  access: 'account',
  evenIfRestricted: true,
  input: z.object({ appleCode: z.string().min(1).max(1000).nullable() }),
  limit: LIMIT,
  async handle({ appleCode }, context) {
    const { db, clock, uid, account } = context;
    // A retry carries the code that the first try used up.
    if (appleCode && account.deletionRequestedAt === null) {
      await revokeApple(context, appleCode);
    }
    const { requestedAt, isNew } = await fileDeletion(db, uid, clock.now());
    if (isNew) {
      // The purge needs nobody's action, so a mail outage mustn't fail the request.
      await tellOperator(context, uid, requestedAt).catch(error =>
        logger.error('The operator was not told of a deletion request', error),
      );
    }
    return { requestedAt };
  },
});

export const cancelDeletion = callable<CancelDeletion>({
  name: 'cancelDeletion',
  access: 'account',
  evenIfRestricted: true,
  input: z.null(),
  handle: (_input, { db, clock, uid }) =>
    db.runTransaction(async transaction => {
      const account = await readAccount(db, uid, transaction);
      if (!account || isPastCancelling(account, clock.now())) {
        throw refusal('failed-precondition', fault('privacy.fault.tooLate'));
      }
      transaction.update(accountRef(db, uid), { deletionRequestedAt: null });
      return null;
    }),
});
