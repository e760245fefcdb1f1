import { useTranslation } from 'react-i18next';

import { RefreshButton } from '@/components/ui';
import { BlockedGuard } from '@/features/moderation';
import { useItemNotices } from '@/features/notices';
import { useMemberId } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { Conversation } from '../components/Conversation';
import { NoTopic } from '../components/NoTopic';
import { useFreshOnNotice } from '../hooks/useFreshOnNotice';
import { useReplies } from '../hooks/useReplies';
import { useTopic } from '../hooks/useTopic';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const read = useTopic(topicId);
  const replies = useReplies(topicId);
  const { data: topic } = read;
  useItemNotices(topicId, { awaitsAnswer: useMemberId() === topic?.authorId });
  useFreshOnNotice();

  function refresh(): void {
    read.refresh();
    replies.refresh();
  }

  return (
    <>
      <StackHeader
        title={t('forum.topic')}
        actions={<RefreshButton state={{ ...read, refresh }} />}
      />
      {topic ? (
        // Keyed, since a notice can give this screen another topic, with its own draft.
        <BlockedGuard key={topic.id} post={topic}>
          <Conversation
            topic={topic}
            replies={replies}
            failure={replies.listed.failure ?? read.failure}
            refresh={refresh}
          />
        </BlockedGuard>
      ) : (
        <NoTopic state={{ ...read, refresh }} queued={replies.own} />
      )}
    </>
  );
}
