import { dayOf } from '@duocmua/domain/dates';
import { useCallback } from 'react';

import { PagedList } from '@/components/ui';
import { useFormat } from '@/i18n';

import { useNews } from '../hooks/useHeadlines';

import { NoArticles } from './NoArticles';
import { TeaserRow } from './TeaserRow';

import type { Headline } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

export function NewsPane(): ReactElement {
  const format = useFormat();
  const news = useNews();
  const leadId = news.rows[0]?.coverUrl ? news.rows[0].id : null;
  const renderRow = useCallback(
    (row: Headline) => <TeaserRow teaser={row} isLead={row.id === leadId} />,
    [leadId],
  );
  return (
    <PagedList
      state={news}
      renderRow={renderRow}
      sectionOf={row => format.day(dayOf(row.publishedAt ?? row.updatedAt))}
      divided
      empty={<NoArticles kind="news" />}
    />
  );
}
