import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { useLike } from '../hooks/useLike';

import { PostAction } from './PostAction';

import type { Likeable } from '@duocmua/domain/forum';
import type { ReactElement } from 'react';

export function LikeButton({ post }: { post: Likeable }): ReactElement {
  const { t } = useTranslation();
  const { isLiked, count, toggle } = useLike(post);
  return (
    <PostAction
      icon={Heart}
      label={count > 0 ? t('forum.likes', { count }) : t('forum.like')}
      checked={isLiked}
      onPress={toggle}
    />
  );
}
