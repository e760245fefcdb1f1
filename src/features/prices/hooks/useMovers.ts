import { biggestMovers, boardId } from '@duocmua/domain/prices';
import { useMemo } from 'react';

import { useRead } from '@/api';
import { useStableCallback } from '@/hooks/useStableCallback';

import { boardSource } from '../services/sources';
import { today } from '../services/today';

import type { ReadState } from '@/types/loading';
import type { RegionCode } from '@duocmua/domain/places';
import type { PriceRow } from '@duocmua/domain/prices';

const MOVERS = 4;

/** A region's biggest movers, from its two boards. */
export function useMovers(
  regionCode: RegionCode,
  options?: { skip?: boolean },
): ReadState<PriceRow[]> {
  const fertilizer = useRead(
    boardSource,
    boardId({ regionCode, category: 'fertilizer' }),
    options,
  );
  const produce = useRead(
    boardSource,
    boardId({ regionCode, category: 'produce' }),
    options,
  );
  const failure = fertilizer.failure ?? produce.failure;
  const isLoading = fertilizer.isLoading || produce.isLoading;
  const day = today();

  const data = useMemo(() => {
    const boards = [fertilizer.data, produce.data].filter(rows => rows !== undefined);
    return isLoading || boards.length === 0
      ? undefined
      : biggestMovers(boards.flat(), day, MOVERS);
  }, [fertilizer.data, produce.data, isLoading, day]);
  const savedTimes = [fertilizer.savedAt, produce.savedAt].filter(time => time !== null);

  return {
    data,
    failure,
    isLoading,
    isRefreshing: fertilizer.isRefreshing || produce.isRefreshing,
    savedAt: savedTimes.length > 0 ? Math.min(...savedTimes) : null,
    refresh: useStableCallback(() => {
      fertilizer.refresh();
      produce.refresh();
    }),
  };
}
