import Sprout from 'lucide-react-native/icons/sprout';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Pill, Row, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { useAppNavigation, useDeletion } from '@/features/shell';
import { useFormat } from '@/i18n';

import { deleteTopic } from '../services/topics';

import { LikeButton } from './LikeButton';
import { PostHeading } from './PostHeading';

import type { Topic, TopicRow } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

function Post({ topic }: { topic: Topic | TopicRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const deletion = useDeletion(
    { title: t('forum.deleteTopic'), text: t('forum.deleteTopicText') },
    async () => {
      await deleteTopic(topic.id);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <Card testID="topic">
      <PostHeading type="topic" post={topic} onDelete={deletion.run} />
      <Text heading selectable variant="title">
        {topic.title}
      </Text>
      <Text selectable>{'body' in topic ? topic.body : topic.excerpt}</Text>
      <PhotoGallery urls={topic.photoUrls} />
      <Row spread>
        {topic.status === 'visible' && <LikeButton post={topic} />}
        <Pill icon={Sprout} label={format.crop(topic.crop)} />
      </Row>
    </Card>
  );
}

export const TopicPost = memo(Post);
