import { useEffect, useState } from 'react';

import { useList, useLocal } from '@/api';
import { wholeList } from '@/components/ui';
import { useMemberId } from '@/features/session';

import { bookmarkList } from '../services/bookmarks';
import { dropBookmarks, keptBookmarks } from '../services/keptBookmarks';

import type { ListState } from '@/types/loading';
import type { Teaser } from '@duocmua/domain/articles';

/** The server's pages once it has answered, and until then all that this phone keeps. */
export function useBookmarks(): ListState<Teaser> {
  const uid = useMemberId();
  const [openedAt] = useState(Date.now);
  const list = useList(bookmarkList, null, { skip: !uid });
  const kept = useLocal(keptBookmarks) ?? [];
  const { rows } = list;
  const failure = list.failure ?? list.moreFailure;
  const isCurrent = !failure && (list.savedAt ?? 0) >= openedAt;
  const isWhole = isCurrent && !list.hasMore;

  // Whatever the whole list lacks was removed on another phone, or unpublished.
  useEffect(() => {
    if (uid && isWhole) {
      dropBookmarks(uid, id => !rows.some(row => row.id === id));
    }
  }, [uid, isWhole, rows]);

  return isCurrent || kept.length === 0 ? list : wholeList({ ...list, failure }, kept);
}
