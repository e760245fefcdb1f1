import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FixedPage, Guidance, PagedList, SectionTitle, wholeList } from '@/components/ui';
import { useShowLastRow } from '@/hooks/useShowLastRow';

import { useReplyCount } from '../hooks/useReplyCount';

import { EarlierReplies } from './EarlierReplies';
import { QueuedReplyCard } from './QueuedReplyCard';
import { ReplyBox } from './ReplyBox';
import { ReplyCard } from './ReplyCard';
import { TopicPost } from './TopicPost';

import type { Replies } from '../hooks/useReplies';
import type { LoadStatus } from '@/types/loading';
import type { Topic, TopicRow } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

type Props = Pick<LoadStatus, 'failure' | 'refresh'> & {
  topic: Topic | TopicRow;
  replies: Replies;
};

type Row = Replies['rows'][number];

const renderRow = (reply: Row): ReactElement =>
  'stage' in reply ? <QueuedReplyCard reply={reply} /> : <ReplyCard reply={reply} />;

export function Conversation({ topic, replies, ...status }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useReplyCount(topic, replies);
  const [list, showLastRow] = useShowLastRow<Row>();
  const { listed, rows } = replies;
  const isOpen = topic.status === 'visible';
  const hasUnsent =
    !listed.isLoading && replies.own.some(({ stage }) => stage !== 'sent');

  useEffect(() => {
    if (hasUnsent) {
      showLastRow();
    }
  }, [hasUnsent, showLastRow]);

  const header = (
    <>
      <TopicPost topic={topic} />
      {count > 0 && <SectionTitle title={t('forum.replies', { count })} />}
      <EarlierReplies state={listed} />
    </>
  );
  const empty = isOpen && count === 0 && (
    <Guidance
      compact
      icon={MessageCircle}
      title={t('forum.noReplies')}
      text={t('forum.replyFirst')}
    />
  );

  return (
    <FixedPage footer={isOpen && <ReplyBox topicId={topic.id} onQueued={showLastRow} />}>
      <PagedList
        ref={list}
        // Earlier replies load from a button above them, not on reaching the end.
        state={wholeList({ ...listed, ...status }, rows)}
        renderRow={renderRow}
        skeleton={{ count: 2 }}
        header={header}
        empty={empty}
      />
    </FixedPage>
  );
}
