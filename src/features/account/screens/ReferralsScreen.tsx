import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Card, Guidance, PagedList, SectionTitle } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { ReferralCode } from '../components/ReferralCode';
import { ReferralRow } from '../components/ReferralRow';
import { useReferrals } from '../hooks/useReferrals';

import type { Referral } from '@duocmua/domain/accounts';
import type { ReactElement } from 'react';

const renderRow = (referral: Referral): ReactElement => (
  <ReferralRow referral={referral} />
);

export function ReferralsScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const referrals = useReferrals(member);
  const count = member.referralCount;
  return (
    <>
      <StackHeader title={t('account.referrals.title')} />
      <PagedList
        divided
        state={referrals}
        renderRow={renderRow}
        header={
          <>
            <Card flush>
              <ReferralCode code={member.referralCode} />
            </Card>
            {count > 0 && (
              <SectionTitle title={t('account.referrals.total', { count })} />
            )}
          </>
        }
        empty={
          <Guidance
            icon={UsersRound}
            title={t('account.referrals.none')}
            text={t('account.referrals.noneAdvice')}
          />
        }
      />
    </>
  );
}
