import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs } from '@/components/ui';
import { ExpertsPane } from '@/features/experts';
import { TabHeader } from '@/features/shell';

import { DiscussionPane } from '../components/DiscussionPane';

import type { ReactElement } from 'react';

const PANES = ['discussion', 'experts'] as const;

type Pane = (typeof PANES)[number];

export function ForumScreen(): ReactElement {
  const { t } = useTranslation();
  const [pane, setPane] = useState<Pane>('discussion');
  return (
    <>
      <TabHeader title={t('forum.name')} />
      <Tabs<Pane>
        options={PANES.map(value => ({ value, label: t(`forum.pane.${value}`) }))}
        value={pane}
        onChange={setPane}
      />
      {pane === 'discussion' ? <DiscussionPane /> : <ExpertsPane />}
    </>
  );
}
