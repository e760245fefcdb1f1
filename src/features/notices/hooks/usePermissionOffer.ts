import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { onWake, useLocal } from '@/api';
import { showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';

import { askToNotify, mayNotify } from '../services/permission';

import type { Action } from '@/components/ui';

/** The way to turn notifications on; null once they are. */
export function usePermissionOffer(): Action | null {
  const { t } = useTranslation();
  const { notifier, openSettings } = useDevice();
  const isGranted = useLocal(mayNotify);
  const [isInSettings, setIsInSettings] = useState(false);

  const { run } = useToastAction(async () => {
    const hadRefused = isGranted === false;
    // After a refusal the system stops asking, and only its settings can change that.
    if (!(await askToNotify(notifier)) && hadRefused) {
      setIsInSettings(true);
      showToast(t('notices.permission.inSettings'), 'error');
      openSettings?.();
    }
  });

  useEffect(() => {
    if (isInSettings) {
      return onWake(() => {
        setIsInSettings(false);
        askToNotify(notifier);
      });
    }
  }, [isInSettings, notifier]);

  return isGranted || isGranted === undefined
    ? null
    : { label: t('notices.permission.turnOn'), onPress: () => run() };
}
