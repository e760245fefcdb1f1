import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs } from '@/components/ui';
import { TabHeader } from '@/features/shell';

import { BookmarksPane } from '../components/BookmarksPane';
import { NewsPane } from '../components/NewsPane';
import { TechniquesPane } from '../components/TechniquesPane';

import type { ReactElement } from 'react';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const [pane, setPane] = useState('news');
  const panes = [
    { value: 'news', label: t('articles.kinds.news') },
    { value: 'techniques', label: t('articles.kinds.technique') },
    { value: 'bookmarks', label: t('articles.bookmarks') },
  ];
  return (
    <>
      <TabHeader title={t('articles.title')} />
      <Tabs options={panes} value={pane} onChange={setPane} />
      {pane === 'news' && <NewsPane />}
      {pane === 'techniques' && <TechniquesPane />}
      {pane === 'bookmarks' && <BookmarksPane />}
    </>
  );
}
