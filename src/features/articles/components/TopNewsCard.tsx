import { useTranslation } from 'react-i18next';

import { Column, Loaded, RowGroup, SectionTitle } from '@/components/ui';
import { useOpenTab } from '@/features/shell';

import { NoArticles } from './NoArticles';
import { renderTeaser } from './TeaserRow';

import type { Page } from '@/api';
import type { ReadState } from '@/types/loading';
import type { Headline } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

export function TopNewsCard({ news }: { news: ReadState<Page<Headline>> }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Column>
      <SectionTitle
        title={t('articles.latest')}
        link={{ label: t('common.seeAll'), onPress: () => openTab('News') }}
      />
      <Loaded
        state={news}
        compact
        quiet
        skeleton={{ count: 3 }}
        failureTitle={t('articles.failed')}
      >
        {({ rows }) =>
          rows.length > 0 ? (
            <RowGroup>{rows.map(renderTeaser)}</RowGroup>
          ) : (
            <NoArticles kind="news" compact />
          )
        }
      </Loaded>
    </Column>
  );
}
