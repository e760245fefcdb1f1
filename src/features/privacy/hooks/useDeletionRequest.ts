import { DELETION_DAYS } from '@duocmua/domain/privacy';
import { useTranslation } from 'react-i18next';

import { usesApple } from '@/api';
import { showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { useConfirmedAction } from '@/features/shell';

import { requestDeletion } from '../services/myData';

import type { Action } from '@/api';

export function useDeletionRequest(): Action<[]> {
  const { t } = useTranslation();
  const { identity } = useDevice();
  return useConfirmedAction(
    {
      title: t('privacy.deletion.question'),
      text: t('privacy.deletion.warning', { days: DELETION_DAYS.grace }),
      confirmLabel: t('privacy.deletion.title'),
      cancelLabel: t('privacy.deletion.keep'),
      danger: true,
    },
    async () => {
      // Apple ends the app's access only for a fresh code, which takes signing in once more.
      const proof = (await usesApple()) ? await identity.apple?.() : undefined;
      if (proof === null) {
        showToast(t('privacy.fault.apple'), 'error');
        return;
      }
      await requestDeletion(proof?.authorizationCode ?? null);
      showToast(t('privacy.deletion.filed'));
    },
  );
}
