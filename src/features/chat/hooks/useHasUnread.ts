import { useEffect, useState } from 'react';

import { watchRows } from '@/api';
import { useMemberId } from '@/features/session';

/** Whether any thread has a message that the member hasn't read. A count would cost a read each. */
export function useHasUnread(): boolean {
  const uid = useMemberId();
  const [hasUnread, setHasUnread] = useState(false);
  useEffect(
    () =>
      watchRows(
        { path: 'threads', where: [['unreadIds', 'array-contains', uid]], limit: 1 },
        rows => setHasUnread(rows.length > 0),
        () => setHasUnread(false),
      ),
    [uid],
  );
  return hasUnread;
}
