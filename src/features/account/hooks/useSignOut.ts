import { useTranslation } from 'react-i18next';

import { endSignIn } from '@/api';
import { showToast, useConfirm } from '@/components/ui';
import { useAppNavigation, useToastAction } from '@/features/shell';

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
      navigation.popToTop();
      await endSignIn();
      showToast(t('account.signOut.done'));
    }
  });
}
