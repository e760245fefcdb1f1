import { isMember } from '@duocmua/domain/accounts';
import { formatPhone } from '@duocmua/domain/signIn';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocal, useViewer } from '@/api';
import { StackHeader } from '@/features/shell';

import { CodeStep } from '../components/signIn/CodeStep';
import { OpeningStep } from '../components/signIn/OpeningStep';
import { PhoneStep } from '../components/signIn/PhoneStep';
import { ReferralStep } from '../components/signIn/ReferralStep';
import { SetupStep } from '../components/signIn/SetupStep';
import { useLeaveAsMember } from '../hooks/useLeaveAsMember';
import { referralStepPassed } from '../services/referrals';
import { awaitedCode, forgetCode, forgetExpiredCode } from '../services/signIn';

import type { ReactElement } from 'react';

/** The step follows from what the phone has stored, so a restart resumes at the same one. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { uid, account } = useViewer(viewer => viewer);
  const awaited = useLocal(awaitedCode);
  const isReferralPassed = useLocal(referralStepPassed);
  const [typedBefore, setTypedBefore] = useState('');
  useLeaveAsMember();
  useEffect(() => {
    forgetExpiredCode();
  }, []);

  if (isMember(account) || awaited === undefined || isReferralPassed === undefined) {
    return <StackHeader title={t('common.signIn')} />;
  }
  if (account) {
    return account.referredBy || isReferralPassed ? (
      <SetupStep account={account} />
    ) : (
      <ReferralStep />
    );
  }
  if (uid) {
    return <OpeningStep />;
  }
  if (!awaited) {
    return <PhoneStep typedBefore={typedBefore} />;
  }
  return (
    <CodeStep
      awaited={awaited}
      onChangeNumber={() => {
        setTypedBefore(formatPhone(awaited.phone));
        forgetCode();
      }}
    />
  );
}
