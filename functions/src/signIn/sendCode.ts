import { fault } from '@duocmua/domain/faults';
import { phoneField, SIGN_IN_LIMITS } from '@duocmua/domain/signIn';
import { LANGUAGES } from '@duocmua/domain/text';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { callable, countUse, enforceLimit, randomCode, refusal } from '../core';

import { issueCode } from './challenges';
import { findPhoneUser } from './phoneUsers';

import type { Services } from '../core';
import type { SendCode } from '@duocmua/domain/signIn';
import type { Language } from '@duocmua/domain/text';

const { codeLength, codeMinutes, dailyPerAddress, resendSeconds } = SIGN_IN_LIMITS;

// Without tone marks, which would cut an SMS from 160 characters to 70 and double its price.
const MESSAGES: Record<Language, (code: string) => string> = {
  vi: code =>
    `${code} la ma dang nhap Duoc Mua cua ban, dung trong ${codeMinutes} phut. Khong dua ma nay cho bat ky ai.`,
  en: code =>
    `${code} is your Duoc Mua sign-in code, valid for ${codeMinutes} minutes. Never give it to anyone.`,
};

/** A flood of made-up numbers spends the day's budget without locking members out. */
async function spendBudget(services: Services, phone: string): Promise<void> {
  const limit = { max: services.settings.smsDailyCap, per: 'day' } as const;
  if (
    !(await countUse(services, ['sms'], limit)) &&
    !(await findPhoneUser(services.auth, phone))
  ) {
    logger.warn('SMS_DAILY_CAP is reached: new numbers get no code until midnight');
    throw refusal('resource-exhausted', fault('account.fault.signUpsFull'));
  }
}

async function deliver({ sms }: Services, to: string, text: string): Promise<void> {
  try {
    await sms.send({ to, text });
  } catch (error) {
    logger.error('A sign-in code was not sent', error);
    throw refusal('unavailable', fault('account.fault.smsFailed'));
  }
}

export const sendCode = callable<SendCode>({
  name: 'sendCode',
  access: 'guest',
  input: z.object({ phone: phoneField, language: z.enum(LANGUAGES) }),
  async handle({ phone, language }, context) {
    // By address even for a signed-in caller, since accounts are free to make.
    await enforceLimit(context, ['sms', context.address], {
      max: dailyPerAddress,
      per: 'day',
    });
    const code = randomCode(codeLength, '0123456789');
    const issue = await issueCode(context, phone, code);
    if (!issue.isNew) {
      return { resendInSeconds: issue.waitSeconds };
    }
    try {
      await spendBudget(context, phone);
      await deliver(context, phone, MESSAGES[language](code));
    } catch (error) {
      await issue.withdraw();
      throw error;
    }
    return { resendInSeconds: resendSeconds };
  },
});
