import { likePath, likeTargetOf } from '@duocmua/domain/forum';
import { useEffect, useSyncExternalStore } from 'react';

import { toFailure } from '@/api';
import { showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useFailureText } from '@/i18n';

import { countWith, markAt, watchMarks } from '../services/likeMarks';
import { loadMarks, toggleLike } from '../services/likes';

import type { Likeable } from '@duocmua/domain/forum';

type Like = { isLiked: boolean; count: number; toggle(): void };

export function useLike(post: Likeable): Like {
  const uid = useMemberId() ?? '';
  const failureText = useFailureText();
  const target = likeTargetOf(post);
  const mark = useSyncExternalStore(watchMarks, () => markAt(likePath(uid, target)));
  return {
    isLiked: mark.isLiked,
    count: countWith(mark, post.likeCount),
    toggle: () =>
      toggleLike(uid, target, post.likeCount).catch(error =>
        showToast(failureText(toFailure(error)), 'error'),
      ),
  };
}

/** Asks for the user's marks once the posts are drawn, a page at a time. */
export function useLikeMarks(posts: Likeable[], savedAt: number | null): void {
  const uid = useMemberId();
  useEffect(() => {
    if (uid && savedAt !== null) {
      loadMarks(uid, posts.map(likeTargetOf), savedAt);
    }
  }, [uid, posts, savedAt]);
}
