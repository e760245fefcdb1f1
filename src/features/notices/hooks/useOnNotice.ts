import { useEffect, useEffectEvent, useRef } from 'react';

import { useViewer } from '@/api';

/** The account is already watched, so a new notice tells of an answer at no further cost. */
export function useOnNotice(listener: () => void): void {
  const unread = useViewer(({ account }) => account?.unreadNotices ?? 0);
  const seen = useRef(unread);
  const onNotice = useEffectEvent(listener);
  useEffect(() => {
    if (unread > seen.current) {
      onNotice();
    }
    seen.current = unread;
  }, [unread]);
}
