import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Guidance } from '@/components/ui';

import { useAppNavigation } from '../hooks/useAppNavigation';

import type { ReactElement } from 'react';

export function SignInPrompt({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Guidance
      icon={UserRound}
      title={t('shell.signInTitle')}
      text={reason}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
