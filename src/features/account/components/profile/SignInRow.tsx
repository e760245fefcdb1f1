import { formatPhone } from '@duocmua/domain/signIn';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInAddress } from '@/api';
import { MenuRow } from '@/components/ui';

import type { ReactElement } from 'react';

/** Reminds someone with two SIMs which one gets them back in. */
export function SignInRow(): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState<string | null>(null);
  useEffect(() => {
    signInAddress().then(setAddress);
  }, []);
  return (
    <MenuRow
      icon={KeyRound}
      label={t('account.profile.signsInWith')}
      detail={address ? formatPhone(address) : '…'}
    />
  );
}
