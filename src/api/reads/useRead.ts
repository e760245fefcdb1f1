import { readApi } from './readApi';
import { useSavedCopy, useSourceStatus } from './useSourceStatus';

import type { Copy } from './copies';
import type { Source } from './sources';
import type { ReadOptions } from './useSourceStatus';
import type { Failure, ReadState } from '@/types/loading';

/** Gives the saved copy at once and the server's when it comes. A failure keeps the copy. */
export function useRead<Args, Value>(
  source: Source<Args, Value>,
  args: NoInfer<Args>,
  { skip = false }: ReadOptions = {},
): ReadState<Value> {
  const [address, saved] = useSavedCopy(source, args, skip);
  const query = readApi.useReadQuery(address, {
    skip,
    // The whole result changes as the request sets out, which would render the screen again.
    selectFromResult: ({ currentData, error, isFetching, isUninitialized }) => ({
      currentData,
      error,
      isFetching: isFetching || (isUninitialized && !skip),
    }),
  });
  const copy = (query.currentData as Copy<Value> | undefined) ?? saved;
  const status = useSourceStatus({
    name: source.name,
    skip,
    copy,
    failure: (query.error as Failure | undefined) ?? null,
    mayRefreshItself: !query.isFetching,
    refetch: query.refetch,
  });
  return { ...status, data: copy?.value };
}
