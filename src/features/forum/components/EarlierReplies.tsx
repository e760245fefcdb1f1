import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { Button, Note } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { ListState } from '@/types/loading';
import type { ReactElement } from 'react';

export function EarlierReplies({
  state,
}: {
  state: ListState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return state.hasMore ? (
    <>
      {state.moreFailure && <Note tone="red" text={failureText(state.moreFailure)} />}
      <Button
        variant="outlined"
        icon={ChevronUp}
        label={t('forum.earlierReplies')}
        busy={state.isLoadingMore}
        onPress={state.loadMore}
      />
    </>
  ) : null;
}
