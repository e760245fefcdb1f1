import { changeLocal, loadLocal } from '@/api';

import type { LocalValue } from '@/api';
import type { Notifier } from '@/device';

/** The system's last answer; null until it has been asked. */
export const mayNotify: LocalValue<boolean | null> = {
  name: 'mayNotify',
  scope: 'public',
  initial: null,
};

export async function askToNotify(notifier: Notifier): Promise<boolean> {
  const isGranted = await notifier.requestPermission();
  await changeLocal(mayNotify, () => isGranted);
  return isGranted;
}

export async function askOnce(notifier: Notifier): Promise<void> {
  if ((await loadLocal(mayNotify)) === null) {
    await askToNotify(notifier);
  }
}
