import { AppState } from 'react-native';

import { connection } from './connection';

import type { Unsubscribe } from '@/device';

/** Calls back whenever it is worth trying again: the link returns or the app is reopened. */
export function onWake(listener: () => void): Unsubscribe {
  const appState = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  const stopNetwork = connection().device.network.subscribe(
    isOnline => isOnline && listener(),
  );
  return () => {
    appState.remove();
    stopNetwork();
  };
}
