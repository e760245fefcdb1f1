import { MINUTE_MS } from '@duocmua/domain/dates';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed each minute and when the app is reopened, since timers sleep with it. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timer = setInterval(renew, MINUTE_MS);
    const appState = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return now;
}
