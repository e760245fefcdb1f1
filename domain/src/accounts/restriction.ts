import { formatMoment } from '../dates';
import { fault } from '../faults';

import type { Standing } from './account';

/** Why this account may not write now, as a fault; null when it may. */
export function writeRestriction(account: Standing, now: number): string | null {
  if (account.banned) {
    return fault('failure.banned');
  }
  return account.pausedUntil !== null && account.pausedUntil > now
    ? fault('failure.paused', { until: formatMoment(account.pausedUntil) })
    : null;
}
