import { z } from 'zod';

import { cleanCode, CODE_ALPHABET } from '../codes';
import { fault } from '../faults';

import { ACCOUNT_LIMITS } from './account';

/** `referrals/{id}`, which only the referrer reads. A former member has no id or name. */
export type Referral = {
  id: string;
  referrerId: string;
  referredId: string | null;
  displayName: string | null;
  createdAt: number;
};

export const referralCodeField = z
  .string()
  .overwrite(cleanCode)
  .min(1, fault('validation.required'))
  .regex(
    new RegExp(`^[${CODE_ALPHABET}]{${ACCOUNT_LIMITS.referralCodeLength}}$`),
    fault('account.fault.referralNotFound'),
  );
