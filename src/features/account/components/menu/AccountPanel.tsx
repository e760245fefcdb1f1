import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { MenuRow, RowGroup } from '@/components/ui';
import { useOptionalMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { ReferralCode } from '../ReferralCode';
import { StandingNotes } from '../StandingNotes';

import { GuestCard } from './GuestCard';

import type { ReactElement } from 'react';

/** What the left menu shows above its groups. */
export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const member = useOptionalMember();
  if (!member) {
    return <GuestCard />;
  }
  return (
    <>
      <StandingNotes member={member} />
      <RowGroup>
        <ReferralCode code={member.referralCode} />
        <MenuRow
          icon={UsersRound}
          label={t('account.referrals.title')}
          detail={t('account.referrals.people', { count: member.referralCount })}
          onPress={() => navigate('Referrals')}
        />
      </RowGroup>
    </>
  );
}
