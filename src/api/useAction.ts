import { useRef, useState } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

import { toFailure } from './failure';

import type { Failure } from '@/types/loading';

export type Action<Args extends unknown[]> = {
  /** Answers whether it succeeded, and never rejects. A tap while it is busy does nothing. */
  run(...args: Args): Promise<boolean>;
  isBusy: boolean;
  failure: Failure | null;
  clearFailure(): void;
};

/** The busy and failed states of something that the user sets off. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure?: (failure: Failure) => void,
): Action<Args> {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // State lags a render behind, and a double tap can be quicker than that.
  const isRunning = useRef(false);

  const run = useStableCallback(async (...args: Args) => {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await work(...args);
      return true;
    } catch (error) {
      const cause = toFailure(error);
      setFailure(cause);
      onFailure?.(cause);
      return false;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  });
  const clearFailure = useStableCallback(() => setFailure(null));

  return { run, isBusy, failure, clearFailure };
}
