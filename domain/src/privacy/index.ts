import { DAY_MS } from '../dates';

/** How long a user can cancel their deletion request. */
export const DELETION_GRACE_MS = 7 * DAY_MS;
