import type { ListState, LoadStatus } from '@/types/loading';

/** Rows that all came in one read, as a list with no further page. */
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
