import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { StackHeader } from '@/features/shell';

import { NewTopicCard } from '../components/NewTopicCard';
import { NoTopics } from '../components/NoTopics';
import { TopicList } from '../components/TopicList';
import { topicList } from '../services/topics';

import type { ReactElement } from 'react';

export function MyTopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = useList(topicList, { view: 'mine', crop: null });
  return (
    <>
      <StackHeader title={t('forum.view.mine')} />
      <TopicList
        state={topics}
        header={<NewTopicCard crop={null} />}
        empty={<NoTopics title={t('forum.none.mine')} />}
      />
    </>
  );
}
