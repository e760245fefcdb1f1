import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { ChipRow, SearchBar, useCropOptions } from '@/components/ui';
import { NoMatch } from '@/features/search';
import { useMember } from '@/features/session';

import { topicList, topicSearch } from '../services/topics';

import { NewTopicCard } from './NewTopicCard';
import { NoTopics } from './NoTopics';
import { TopicList } from './TopicList';
import { UnsentNote } from './UnsentNote';
import { ViewChip } from './ViewChip';

import type { CropId } from '@duocmua/domain/crops';
import type { TopicView } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

export function DiscussionPane(): ReactElement {
  const { t } = useTranslation();
  const crops = useCropOptions(useMember().crops);
  const [view, setView] = useState<TopicView>('newest');
  const [crop, setCrop] = useState<CropId | null>(null);
  const [text, setText] = useState('');
  const isSearching = text !== '';
  const listed = useList(topicList, { view, crop }, { skip: isSearching });
  const found = useList(topicSearch, { text, filters: { crop } }, { skip: !isSearching });

  const widen = { label: t('forum.searchAllCrops'), onPress: () => setCrop(null) };
  const empty = isSearching ? (
    <NoMatch text={text} widen={crop ? widen : undefined} />
  ) : (
    <NoTopics
      title={t(`forum.none.${crop ? 'ofCrop' : view === 'mine' ? 'mine' : 'atAll'}`)}
    />
  );

  const header = (
    <>
      <UnsentNote />
      <SearchBar label={t('forum.search')} onSearch={setText} />
      {!isSearching && <NewTopicCard crop={crop} />}
      <ChipRow<CropId>
        bleed
        label={t('common.crop')}
        options={crops}
        value={crop}
        onChange={setCrop}
        leading={!isSearching && <ViewChip value={view} onChange={setView} />}
      />
    </>
  );

  return <TopicList state={isSearching ? found : listed} header={header} empty={empty} />;
}
