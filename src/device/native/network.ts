import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../ports';

export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // Left on, the library would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline !== (isConnected !== false)) {
      isOnline = !isOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
