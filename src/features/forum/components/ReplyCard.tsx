import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { useDeletion } from '@/features/shell';

import { deleteReply } from '../services/replies';

import { LikeButton } from './LikeButton';
import { PostHeading } from './PostHeading';

import type { Reply } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

export function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletion({ title: t('forum.deleteReply') }, () =>
    deleteReply(reply),
  );
  return (
    <Card
      testID="reply"
      strip={reply.authorIsExpert ? 'green' : undefined}
      footer={reply.status === 'visible' && <LikeButton post={reply} />}
    >
      <PostHeading type="reply" post={reply} onDelete={deletion.run} />
      {reply.body !== '' && <Text selectable>{reply.body}</Text>}
      <PhotoGallery small urls={reply.photoUrls} />
    </Card>
  );
}
