import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';

import { Button, MenuRow, Page, RowGroup } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';
import { useFormat } from '@/i18n';

import { IdentityCard } from '../components/profile/IdentityCard';
import { SignInRow } from '../components/profile/SignInRow';
import { StandingNotes } from '../components/StandingNotes';
import { useSignOut } from '../hooks/useSignOut';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useMember();
  const signOut = useSignOut();
  return (
    <>
      <StackHeader title={t('account.profile.title')} />
      <Page>
        <StandingNotes member={member} />
        <IdentityCard member={member} />
        <RowGroup>
          <MenuRow
            icon={MapPin}
            label={t('common.province')}
            detail={format.place(member)}
          />
          <MenuRow
            icon={Sprout}
            label={t('account.profile.crops')}
            detail={member.crops.map(format.crop).join(', ')}
          />
        </RowGroup>
        <Button
          icon={Pencil}
          label={t('account.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <RowGroup>
          <SignInRow />
          <MenuRow
            danger
            icon={LogOut}
            label={t('account.signOut.label')}
            trailing={null}
            onPress={() => signOut.run()}
          />
        </RowGroup>
      </Page>
    </>
  );
}
