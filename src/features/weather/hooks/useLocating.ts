import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components/ui';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';

import { askPosition } from '../services/whereabouts';

import type { Action } from '@/api';

/** "Use my position", which says what to do when the phone won't give one. */
export function useLocating(): Action<[]> {
  const { t } = useTranslation();
  const { locator, openSettings } = useDevice();
  const confirm = useConfirm();
  return useToastAction(async () => {
    const status = await askPosition(locator);
    if (status === 'denied' && openSettings) {
      const question = {
        title: t('weather.place.locate'),
        text: t('weather.place.denied'),
        confirmLabel: t('weather.place.openSettings'),
      };
      if (await confirm(question)) {
        openSettings();
      }
    } else if (status !== 'found') {
      showToast(t(`weather.place.${status}`), 'error');
    }
  });
}
