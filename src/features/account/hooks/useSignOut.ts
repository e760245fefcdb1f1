import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { endSignIn } from '@/api';
import { showToast } from '@/components/ui';
import { tabRoute, useAppNavigation, useConfirmedAction } from '@/features/shell';

import type { Action } from '@/api';

export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useConfirmedAction(
    {
      title: t('account.signOut.question'),
      text: t('account.signOut.effect'),
      confirmLabel: t('account.signOut.label'),
    },
    async () => {
      // Every tab starts afresh, so the next person finds none of these screens open.
      navigation.dispatch(CommonActions.reset({ routes: [{ name: tabRoute('Home') }] }));
      await endSignIn();
      showToast(t('account.signOut.done'));
    },
  );
}
