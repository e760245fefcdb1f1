import { codeField, phoneField } from '@duocmua/domain/signIn';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { ensureAccount } from '../accounts';
import { callable, refusal } from '../core';

import { tryCode } from './challenges';
import { ensurePhoneUser } from './phoneUsers';

import type { VerifyCode } from '@duocmua/domain/signIn';

export const verifyCode = callable<VerifyCode>({
  name: 'verifyCode',
  access: 'guest',
  // A short attempt id could be guessed by someone who has seen the used code.
  input: z.object({ phone: phoneField, code: codeField, attemptId: idField.min(16) }),
  async handle(input, context) {
    const fault = await tryCode(context, input);
    if (fault) {
      throw refusal('invalid-argument', fault);
    }
    const { uid } = await ensurePhoneUser(context.auth, input.phone);
    const [account, token] = await Promise.all([
      ensureAccount(context, uid),
      context.auth.createCustomToken(uid),
    ]);
    return { token, account };
  },
});
