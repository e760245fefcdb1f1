import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { AuthorLine } from '@/components/ui';
import { HiddenNote, PostMenu } from '@/features/moderation';
import { useFormat } from '@/i18n';

import type { Reply, Topic, TopicRow } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

type Props = {
  type: 'topic' | 'reply';
  post: Topic | TopicRow | Reply;
  onDelete(): void;
};

export function PostHeading({ type, post, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = {
    label: t('common.delete'),
    icon: Trash,
    danger: true,
    onPress: onDelete,
  };
  return (
    <>
      <HiddenNote reason={post.hiddenReason} />
      <AuthorLine
        author={post}
        detail={format.age(post.createdAt)}
        trailing={<PostMenu type={type} post={post} ownOptions={[remove]} />}
      />
    </>
  );
}
