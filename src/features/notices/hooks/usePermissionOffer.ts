import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { onWake, useLocal } from '@/api';
import { showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';

import { askToNotify, mayNotify } from '../services/permission';

import type { Action } from '@/components/ui';

/** The way to turn notifications on; null once they are. */
export function usePermissionOffer(): { action: Action; wasRefused: boolean } | null {
  const { t } = useTranslation();
  const { notifier, openSettings } = useDevice();
  const isGranted = useLocal(mayNotify);
  const wasRefused = isGranted === false;
  const [isInSettings, setIsInSettings] = useState(false);

  const { run } = useToastAction(async () => {
    // After a refusal the system stops asking, and only its settings can change that.
    if (!(await askToNotify(notifier)) && wasRefused) {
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

  const action = { label: t('notices.permission.turnOn'), onPress: () => run() };
  return isGranted === null || wasRefused ? { action, wasRefused } : null;
}
