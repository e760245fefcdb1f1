import { MINUTE_MS } from '@duocmua/domain/dates';
import { SIGN_IN_LIMITS } from '@duocmua/domain/signIn';

import { callWrite, changeLocal, clearLocal, newId } from '@/api';
import { signInAs } from '@/features/session';

import type { LocalValue } from '@/api';
import type { SendCode, VerifyCode } from '@duocmua/domain/signIn';
import type { Language } from '@duocmua/domain/text';

export type AwaitedCode = { phone: string; attemptId: string; resendAt: number };

// Kept on the phone, since a cheap one may close the app while its owner reads the SMS.
export const awaitedCode: LocalValue<AwaitedCode | null> = {
  name: 'awaitedCode',
  scope: 'public',
  initial: null,
};

const { codeMinutes, resendSeconds } = SIGN_IN_LIMITS;
const LIFE_AFTER_RESEND_MS = codeMinutes * MINUTE_MS - resendSeconds * 1000;

export async function sendCode(phone: string, language: Language): Promise<void> {
  const { resendInSeconds } = await callWrite<SendCode>('sendCode', { phone, language });
  await changeLocal(awaitedCode, () => ({
    phone,
    attemptId: newId(),
    resendAt: Date.now() + resendInSeconds * 1000,
  }));
}

export function forgetCode(): Promise<void> {
  return clearLocal(awaitedCode);
}

export function forgetExpiredCode(): Promise<void> {
  return changeLocal(awaitedCode, awaited =>
    awaited && Date.now() < awaited.resendAt + LIFE_AFTER_RESEND_MS ? awaited : null,
  );
}

export async function verifyCode(
  { phone, attemptId }: AwaitedCode,
  code: string,
): Promise<void> {
  const { account, token } = await callWrite<VerifyCode>('verifyCode', {
    phone,
    code,
    attemptId,
  });
  await signInAs(account, token);
  await forgetCode();
}
