import { useTranslation } from 'react-i18next';

import { Button } from '../basics/Button';

import { Failed } from './Failed';

import type { ListState } from '@/types/loading';
import type { ReactElement } from 'react';

/** The end of a list that has more. The button serves when a page added no rows. */
export function NextPage({ state }: { state: ListState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (state.moreFailure && !state.isLoadingMore) {
    return <Failed compact failure={state.moreFailure} onRetry={state.loadMore} />;
  }
  return state.hasMore ? (
    <Button
      variant="link"
      label={t(state.isLoadingMore ? 'common.loading' : 'ui.showMore')}
      busy={state.isLoadingMore}
      onPress={state.loadMore}
    />
  ) : null;
}
