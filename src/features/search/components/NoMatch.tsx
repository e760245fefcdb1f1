import { SEARCH_LIMITS, searchTextField } from '@duocmua/domain/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Guidance } from '@/components/ui';

import type { Action } from '@/components/ui';
import type { ReactElement } from 'react';

type Props = {
  text: string;
  /** Lifts the filter that narrows the search, where there is one. */
  widen?: Action;
};

export function NoMatch({ text, widen }: Props): ReactElement {
  const { t } = useTranslation();
  if (!searchTextField.safeParse(text).success) {
    const title = t('search.tooLong', { max: SEARCH_LIMITS.queryWords });
    return <Guidance compact tone="amber" icon={SearchX} title={title} />;
  }
  return (
    <Guidance
      compact
      icon={SearchX}
      title={t('search.noMatch', { text })}
      text={t('search.advice')}
      link={widen}
    />
  );
}
