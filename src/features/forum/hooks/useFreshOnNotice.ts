import { useEffect, useRef } from 'react';

import { refreshSources, useViewer } from '@/api';

import { ownHiddenReplies, replyList } from '../services/replies';
import { topicSource } from '../services/topics';

/** An open topic's notice is read unseen, so what it announces must appear instead. */
export function useFreshOnNotice(): void {
  const unread = useViewer(({ account }) => account?.unreadNotices ?? 0);
  const known = useRef(unread);
  useEffect(() => {
    if (unread > known.current) {
      refreshSources(replyList, ownHiddenReplies, topicSource);
    }
    known.current = unread;
  }, [unread]);
}
