export type FailureKind =
  | 'offline'
  | 'unreachable'
  | 'signedOut'
  | 'denied'
  | 'notFound'
  | 'invalid'
  | 'conflict'
  | 'rateLimited'
  | 'unknown';

/** Stored as data and translated when shown, so that it follows the language. */
export type Failure = {
  kind: FailureKind;
  /** The server's own reason, made by `fault()`. It is shown in place of the kind's text. */
  fault?: string;
};

export type LoadStatus = {
  /** Nothing to show yet. */
  isLoading: boolean;
  /** The user asked for a refresh, and it is under way. */
  isRefreshing: boolean;
  /** The last refresh failed. Whatever was there before is still there. */
  failure: Failure | null;
  /** When the content left the server; null while there is none. */
  savedAt: number | null;
  refresh(): void;
};

export type ReadState<T> = LoadStatus & { data: T | undefined };

export type ListState<Row> = LoadStatus & {
  rows: Row[];
  hasMore: boolean;
  isLoadingMore: boolean;
  moreFailure: Failure | null;
  loadMore(): void;
};
