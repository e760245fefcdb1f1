import { DrawerActions } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '@/components/ui';
import { useOptionalMember } from '@/features/session';

import { useAppNavigation } from '../hooks/useAppNavigation';

import type { ComponentProps, ReactElement } from 'react';

/** The header of a tab's first screen, with the menu and the bell. */
export function TabHeader({
  actions,
  ...header
}: Omit<ComponentProps<typeof Header>, 'left'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const member = useOptionalMember();
  return (
    <Header
      {...header}
      left={
        <IconButton
          icon={Menu}
          label={t('shell.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
      actions={
        <>
          {actions}
          {member && (
            <IconButton
              icon={Bell}
              label={t('shell.notices')}
              count={member.unreadNotices}
              onPress={() => navigation.navigate('Notices')}
            />
          )}
        </>
      }
    />
  );
}
