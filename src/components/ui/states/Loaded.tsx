import { Column } from '../layout/Flex';
import { Page } from '../layout/Page';

import { Failed } from './Failed';
import { SavedCopyBanner } from './SavedCopyBanner';
import { Skeleton } from './Skeleton';

import type { SkeletonShape } from './Skeleton';
import type { ReadState } from '@/types/loading';
import type { ReactElement, ReactNode } from 'react';

type Props<Data> = {
  state: ReadState<Data>;
  children(data: NonNullable<Data>): ReactNode;
  /** One part of a page, which loads and fails by itself. Otherwise it is the whole body. */
  compact?: boolean;
  skeleton?: SkeletonShape;
  /** Shown for null data, in place of the general "not found". */
  missing?: ReactElement;
  failureTitle?: string;
  /** Leaves out the saved-copy banner, where the page shows one for all its parts. */
  quiet?: boolean;
};

export function Loaded<Data>({
  state,
  children,
  compact,
  skeleton,
  missing,
  failureTitle,
  quiet,
}: Props<Data>): ReactElement {
  const { data, failure } = state;
  // The server has answered that it is gone or closed, so the saved copy isn't shown.
  const isWithdrawn = failure?.kind === 'notFound' || failure?.kind === 'denied';

  if (data !== undefined && data !== null && !isWithdrawn) {
    return (
      <Column gap={compact ? 'md' : 'none'} fill={!compact}>
        {failure && !quiet && (
          <SavedCopyBanner {...state} failure={failure} compact={compact} />
        )}
        {children(data)}
      </Column>
    );
  }

  let body = <Skeleton count={compact ? 1 : 3} {...skeleton} />;
  if (failure && failure.kind !== 'notFound') {
    if (!state.isRefreshing) {
      body = (
        <Failed
          failure={failure}
          title={failureTitle}
          onRetry={state.refresh}
          compact={compact}
        />
      );
    }
  } else if (failure || data === null) {
    body = missing ?? <Failed failure={{ kind: 'notFound' }} compact={compact} />;
  }
  return compact ? body : <Page>{body}</Page>;
}
