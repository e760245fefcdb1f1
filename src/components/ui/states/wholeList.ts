import type { ListState, LoadStatus } from '@/types/loading';

/** These rows as a list that loads nothing more at its end. */
export function wholeList<Row>(status: LoadStatus, rows: Row[]): ListState<Row> {
  return {
    ...status,
    rows,
    hasMore: false,
    isLoadingMore: false,
    moreFailure: null,
    loadMore: () => undefined,
  };
}

/** The status of rows that were worked out on the phone. */
export const IN_HAND: LoadStatus = {
  isLoading: false,
  isRefreshing: false,
  failure: null,
  savedAt: null,
  refresh: () => undefined,
};
