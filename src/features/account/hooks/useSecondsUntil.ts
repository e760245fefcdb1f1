import { useEffect, useReducer } from 'react';

/** Read from the clock on each tick, since timers stop while the app is in the background. */
export function useSecondsUntil(time: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((time - Date.now()) / 1000));
  const isRunning = seconds > 0;
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return seconds;
}
