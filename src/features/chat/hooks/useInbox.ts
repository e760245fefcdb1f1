import { useEffect, useMemo, useState } from 'react';

import { useList, watchRows } from '@/api';

import { latestOf } from '../services/latestOf';
import { inboxQuery, threadList } from '../services/threads';

import type { ListState } from '@/types/loading';
import type { Thread } from '@duocmua/domain/chat';

/** The paged inbox. Only threads written to since it was read are listened to. */
export function useInbox(): ListState<Thread> {
  const list = useList(threadList, null);
  const [live, setLive] = useState<Thread[]>([]);
  const since = list.savedAt === null ? null : (list.rows[0]?.lastAt ?? 0);

  useEffect(() => {
    if (since === null) {
      return undefined;
    }
    return watchRows<Thread>(
      inboxQuery(['lastAt', '>=', new Date(since)]),
      rows => setLive(known => latestOf([...known, ...rows])),
      () => setLive([]),
    );
  }, [since]);

  const rows = useMemo(() => latestOf([...list.rows, ...live]), [list.rows, live]);
  return { ...list, rows };
}
