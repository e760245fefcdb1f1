import { z } from 'zod';

import { fault } from '../faults';
import { parsedField } from '../validation';

import { parsePhone } from './phone';

import type { Account } from '../accounts';
import type { Call } from '../calls';
import type { Language } from '../text';

export const SIGN_IN_LIMITS = {
  codeLength: 6,
  codeMinutes: 5,
  tries: 5,
  resendSeconds: 60,
  dailyPerNumber: 10,
  /** Generous, since a carrier puts many phones behind one address. */
  dailyPerAddress: 300,
} as const;

export const phoneField = parsedField(parsePhone);

export const codeField = z
  .string()
  .overwrite(typed => typed.replace(/[\s.-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_LIMITS.codeLength}}$`),
    fault('account.fault.codeLength', { length: SIGN_IN_LIMITS.codeLength }),
  );

/** Asked again before a resend is due, it sends nothing and answers the time left. */
export type SendCode = Call<
  'sendCode',
  { phone: string; language: Language },
  { resendInSeconds: number }
>;

/** A code works once. Only a retry with the same random `attemptId` is answered again. */
export type VerifyCode = Call<
  'verifyCode',
  { phone: string; code: string; attemptId: string },
  { token: string; account: Account }
>;
