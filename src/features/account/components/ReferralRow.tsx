import { dayOf } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';

import { Avatar, MenuRow } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { Referral } from '@duocmua/domain/accounts';
import type { ReactElement } from 'react';

export function ReferralRow({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MenuRow
      leading={<Avatar name={referral.displayName} />}
      label={referral.displayName ?? t('common.formerMember')}
      detail={format.day(dayOf(referral.createdAt))}
    />
  );
}
