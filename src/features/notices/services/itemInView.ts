import { AppState } from 'react-native';

import { onWake, watchRows } from '@/api';

import { markNoticesRead, noticesOf } from './inbox';

import type { Unsubscribe } from '@/device';
import type { Notice } from '@duocmua/domain/notices';

const openItems = new Set<{ targetId: string }>();

export function holdOpen(targetId: string): Unsubscribe {
  const item = { targetId };
  openItems.add(item);
  return () => {
    openItems.delete(item);
  };
}

export function isOpen(targetId: string): boolean {
  return [...openItems].some(item => item.targetId === targetId);
}

/** An item left open on a phone in a pocket isn't being read. */
export function isInView(targetId: string): boolean {
  return isOpen(targetId) && AppState.currentState === 'active';
}

/** Marks an item's notices read while it is in view, with no call unless it has some. */
export function keepRead(uid: string, targetId: string): Unsubscribe {
  let hasUnread = false;
  function mark(): void {
    if (hasUnread && isInView(targetId)) {
      // What stays unread is tried again on waking, and can be cleared from the inbox.
      markNoticesRead({ targetId }).catch(() => undefined);
    }
  }
  const stopWatching = watchRows<Notice>(
    {
      ...noticesOf(uid, ['target.id', '==', targetId], ['isRead', '==', false]),
      limit: 1,
    },
    rows => {
      hasUnread = rows.length > 0;
      mark();
    },
    () => {
      hasUnread = true;
    },
  );
  const stopWake = onWake(mark);
  return () => {
    stopWatching();
    stopWake();
  };
}
