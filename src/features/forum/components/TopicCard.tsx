import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorLine, Card, Column, Pill, RemotePhoto, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { joinFacts, useFormat } from '@/i18n';
import { radius, size } from '@/theme';

import { handOver } from '../services/topics';

import { LikeButton } from './LikeButton';
import { PostAction } from './PostAction';

import type { ListedTopic } from '../services/topics';
import type { ReactElement } from 'react';

export function TopicCard({ topic }: { topic: ListedTopic }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { photoUrls } = topic;
  const count = topic.seenReplies ?? topic.replyCount;
  const isOpen = topic.status === 'visible';

  function open(): void {
    handOver(topic);
    navigation.navigate('Topic', { topicId: topic.id });
  }

  const footer = (
    <Row gap="md" wrap>
      {isOpen ? (
        <LikeButton post={topic} />
      ) : (
        <Pill tone="amber" icon={EyeOff} label={t('forum.hidden')} />
      )}
      <PostAction
        icon={MessageCircle}
        label={isOpen && count === 0 ? t('forum.reply') : t('forum.replies', { count })}
        onPress={open}
      />
    </Row>
  );

  return (
    <Card onPress={open} footer={footer} testID="topic-row">
      <AuthorLine
        author={topic}
        detail={joinFacts(format.crop(topic.crop), format.age(topic.createdAt))}
      />
      <Row gap="md" top>
        <Column gap="xs" fill>
          <Text variant="heading" numberOfLines={3}>
            {topic.title}
          </Text>
          <Text color="inkSoft" numberOfLines={2}>
            {topic.excerpt}
          </Text>
        </Column>
        {photoUrls.length > 0 && <RemotePhoto url={photoUrls[0]} style={styles.photo} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.row },
});
