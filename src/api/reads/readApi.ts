import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { toFailure } from '../failure';

import { fetchCopy } from './fetchCopy';

import type { Address, Copy } from './copies';
import type { Page, Row } from '../firestore/query';
import type { Failure } from '@/types/loading';

type Outcome<T> = { data: Copy<T> } | { error: Failure };

async function run<T>(
  address: Address,
  cursor: string | null,
  isForced = false,
): Promise<Outcome<T>> {
  try {
    return { data: (await fetchCopy(address, cursor, isForced)) as Copy<T> };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

export const readApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['source'],
  // A closed screen reopens from its saved copy, so its later pages needn't hold memory.
  keepUnusedDataFor: 0,
  endpoints: build => ({
    read: build.query<Copy, Address>({
      queryFn: (address, { forced }) => run(address, null, forced),
      providesTags: (_copy, _failure, { name }) => [{ type: 'source', id: name }],
    }),
    list: build.infiniteQuery<Copy<Page<Row>>, Address, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: last => last.value.next,
      },
      queryFn: ({ queryArg, pageParam }, { forced }) =>
        run(queryArg, pageParam || null, forced),
      providesTags: (_pages, _failure, { name }) => [{ type: 'source', id: name }],
    }),
  }),
});
