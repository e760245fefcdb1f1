import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { endSignIn } from '@/api';
import { showToast, useConfirm } from '@/components/ui';
import { tabRoute, useAppNavigation, useToastAction } from '@/features/shell';

import type { Action } from '@/api';

export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  return useToastAction(async () => {
    const isSure = await confirm({
      title: t('account.signOut.question'),
      text: t('account.signOut.effect'),
      confirmLabel: t('account.signOut.label'),
    });
    if (isSure) {
      // Every tab starts afresh, so the next person finds none of these screens open.
      navigation.dispatch(CommonActions.reset({ routes: [{ name: tabRoute('Home') }] }));
      await endSignIn();
      showToast(t('account.signOut.done'));
    }
  });
}
