import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

import { folderOf, useStored } from '../storage/stored';
import { useViewer } from '../viewer';
import { onWake } from '../wake';

import { copyKey } from './copies';
import { isFresh } from './fetchCopy';

import type { Address, Copy } from './copies';
import type { Source } from './sources';
import type { Failure, LoadStatus } from '@/types/loading';

export type ReadOptions = { skip?: boolean };

type Progress = {
  name: string;
  skip: boolean;
  /** What is on screen: undefined while the phone's store is still being read. */
  copy: Copy | null | undefined;
  failure: Failure | null;
  /** False while a request is out, and where a refresh would cost many pages. */
  mayRefreshItself: boolean;
  refetch(): PromiseLike<unknown>;
};

const RECENT_MS = 60_000;
const RETRY_MS = 15_000;

export function useSavedCopy<Args, Value>(
  source: Source<Args, Value>,
  args: Args,
  skip: boolean,
): [Address, Copy<Value> | null | undefined] {
  const folder = useViewer(({ uid }) => folderOf(source.scope, uid));
  const address = { name: source.name, folder, args };
  return [address, useStored<Copy<Value>>(skip ? null : copyKey(address))];
}

/** A read's status. While its screen is in view, it also keeps the content from going old. */
export function useSourceStatus({
  name,
  skip,
  copy,
  failure,
  mayRefreshItself,
  refetch,
}: Progress): LoadStatus {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useStableCallback(() => {
    if (!skip) {
      setIsRefreshing(true);
      refetch().then(() => setIsRefreshing(false));
    }
  });

  const refreshIfDue = useStableCallback((isTimer: boolean) => {
    const isOld = copy ? !isFresh(name, copy.savedAt, RECENT_MS) : false;
    const isDue = isTimer ? failure?.kind === 'unreachable' : failure !== null || isOld;
    if (isDue && mayRefreshItself && !skip) {
      refetch();
    }
  });

  useFocusEffect(
    useCallback(() => {
      refreshIfDue(false);
      // A link that is up but silent raises no event when it recovers.
      const retry = setInterval(() => refreshIfDue(true), RETRY_MS);
      const stopWake = onWake(() => refreshIfDue(false));
      return () => {
        clearInterval(retry);
        stopWake();
      };
    }, [refreshIfDue]),
  );

  return {
    isLoading: !skip && (copy === undefined || (!copy && (!failure || isRefreshing))),
    isRefreshing,
    failure,
    savedAt: copy?.savedAt ?? null,
    refresh,
  };
}
