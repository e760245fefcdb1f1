import type { Account } from './account';
import type { Call } from '../calls';

/** Makes the caller's record if there is none yet. */
export type OpenAccount = Call<'openAccount', null, Account>;

export type LinkReferral = Call<
  'linkReferral',
  { code: string },
  { referrerName: string }
>;
