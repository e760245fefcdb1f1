import { useEffect, useMemo, useRef } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

import { readApi } from './readApi';
import { rowTimes } from './rowTimes';
import { useSavedCopy, useSourceStatus } from './useSourceStatus';

import type { ListSource } from './sources';
import type { ReadOptions } from './useSourceStatus';
import type { Row } from '../firestore/query';
import type { Failure, ListState } from '@/types/loading';

/** `useRead` for a paged list. The first page is what stays on the phone. */
export function useList<Args, R extends Row>(
  source: ListSource<Args, R>,
  args: NoInfer<Args>,
  { skip = false }: ReadOptions = {},
): ListState<R> {
  const [address, saved] = useSavedCopy(source, args, skip);
  const query = readApi.useListInfiniteQuery(address, {
    skip,
    selectFromResult: result => ({
      currentData: result.currentData,
      error: result.error,
      isFetching: result.isFetching || (result.isUninitialized && !skip),
      hasNextPage: result.hasNextPage,
      isFetchingNextPage: result.isFetchingNextPage,
      isFetchNextPageError: result.isFetchNextPageError,
    }),
  });
  const pages = query.currentData?.pages;
  const error = (query.error as Failure | undefined) ?? null;
  const isPaging = query.isFetchNextPageError || query.isFetchingNextPage;

  const rows = useMemo(() => {
    const all = (pages ?? (saved ? [saved] : [])).flatMap(({ value, savedAt }) => {
      value.rows.forEach(row => rowTimes.set(row, savedAt));
      return value.rows as R[];
    });
    // A row that moved between two requests comes on both pages.
    return [...new Map(all.map(row => [row.id, row])).values()];
  }, [pages, saved]);

  const status = useSourceStatus({
    name: source.name,
    skip,
    copy: pages?.[0] ?? saved,
    failure: isPaging ? null : error,
    mayRefreshItself: !query.isFetching && (pages?.length ?? 0) <= 1,
    refetch: () => query.refetch({ refetchCachedPages: false }),
  });

  // The end can be reached while a refresh is out, and the list won't report it again.
  const wantsMore = useRef(false);
  const canLoadMore = query.hasNextPage && !query.isFetching;
  const loadMore = useStableCallback(() => {
    wantsMore.current = query.isFetching && !query.isFetchingNextPage && rows.length > 0;
    if (canLoadMore) {
      query.fetchNextPage();
    }
  });
  useEffect(() => {
    if (wantsMore.current && !query.isFetching) {
      loadMore();
    }
  }, [query.isFetching, loadMore]);

  return {
    ...status,
    rows,
    hasMore: pages ? query.hasNextPage : query.isFetching && Boolean(saved?.value.next),
    isLoadingMore: query.isFetchingNextPage,
    moreFailure: query.isFetchNextPageError ? error : null,
    loadMore,
  };
}
