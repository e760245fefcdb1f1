import { codeField, SIGN_IN_LIMITS } from '@duocmua/domain/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureError, useAction } from '@/api';
import { showToast } from '@/components/ui';
import { useLanguage } from '@/i18n';

import { sendCode, verifyCode } from '../services/signIn';

import type { AwaitedCode } from '../services/signIn';
import type { Action } from '@/api';

type CodeEntry = {
  code: string;
  /** The last digit sends the code by itself. */
  type(code: string): void;
  verify: Action<[code: string]>;
  resend: Action<[]>;
};

export function useCodeEntry(awaited: AwaitedCode): CodeEntry {
  const { t } = useTranslation();
  const language = useLanguage();
  const [code, setCode] = useState('');

  const verify = useAction(
    async (typed: string) => {
      resend.clearFailure();
      const { error } = codeField.safeParse(typed);
      if (error) {
        throw new FailureError('invalid', error.issues[0].message);
      }
      await verifyCode(awaited, typed);
    },
    // A refused code makes way for the next. One that never arrived stays, to be sent again.
    ({ kind }) => kind === 'invalid' && setCode(typed => (isWhole(typed) ? '' : typed)),
  );

  const resend: Action<[]> = useAction(async () => {
    verify.clearFailure();
    await sendCode(awaited.phone, language);
    setCode('');
    showToast(t('account.code.resent'));
  });

  function type(typed: string): void {
    if (typed === code || verify.isBusy) {
      return;
    }
    setCode(typed);
    verify.clearFailure();
    if (isWhole(typed)) {
      verify.run(typed);
    }
  }

  return { code, type, verify, resend };
}

function isWhole(code: string): boolean {
  return code.length === SIGN_IN_LIMITS.codeLength;
}
