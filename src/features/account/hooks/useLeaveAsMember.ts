import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import { useOptionalMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';
import { i18n } from '@/i18n';

/** Returns to wherever sign-in was opened from, once the viewer is a member. */
export function useLeaveAsMember(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const name = useOptionalMember()?.displayName;
  useEffect(() => {
    if (name && isFocused) {
      navigation.goBack();
      showToast(i18n.t('account.signIn.welcome', { name }));
    }
  }, [name, isFocused, navigation]);
}
