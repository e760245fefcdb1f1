import { DAY_MS, dayOf, HOUR_MS, shiftDay } from '../dates';

import type { Standing } from '../accounts';
import type { Call } from '../calls';
import type { Day } from '../dates';

/** Counted from the request: how long it can be cancelled, and when it is promised done. */
export const DELETION_DAYS = { grace: 7, latest: 15 } as const;

export const DELETION_GRACE_MS = DELETION_DAYS.grace * DAY_MS;

/** When the daily purge starts, by Vietnam's clock. */
export const PURGE_HOUR = 2;

export function cancelDeadline(requestedAt: number): number {
  return requestedAt + DELETION_GRACE_MS;
}

export function isPastCancelling(account: Standing | null, now: number): boolean {
  return now >= cancelDeadline(account?.deletionRequestedAt ?? Infinity);
}

/** The day of the first purge that finds this request past cancelling. */
export function purgeDay(requestedAt: number): Day {
  return shiftDay(dayOf(cancelDeadline(requestedAt) - PURGE_HOUR * HOUR_MS - 1), 1);
}

/** Asking again keeps the first date. `appleCode` is a fresh authorization code, to revoke. */
export type RequestDeletion = Call<
  'requestDeletion',
  { appleCode: string | null },
  { requestedAt: number }
>;

export type CancelDeletion = Call<'cancelDeletion', null, null>;
