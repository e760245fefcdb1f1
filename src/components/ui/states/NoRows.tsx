import { Failed } from './Failed';
import { Skeleton } from './Skeleton';

import type { SkeletonShape } from './Skeleton';
import type { ListState } from '@/types/loading';
import type { ReactNode } from 'react';

type Props = {
  state: ListState<unknown>;
  empty: ReactNode;
  skeleton?: SkeletonShape;
  /** Under a header, the full-size failure would push its button off a small screen. */
  isUnderHeader?: boolean;
};

/** A list is called empty only once the server has said so and has no more to send. */
export function NoRows({ state, empty, skeleton, isUnderHeader }: Props): ReactNode {
  const failure = state.savedAt === null ? state.failure : null;
  if (state.isLoading || (failure && state.isRefreshing)) {
    return <Skeleton {...skeleton} />;
  }
  if (failure) {
    return <Failed failure={failure} onRetry={state.refresh} compact={isUnderHeader} />;
  }
  return state.hasMore ? null : empty;
}
