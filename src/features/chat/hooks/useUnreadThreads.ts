import { useEffect, useState } from 'react';

import { watchRows } from '@/api';
import { useMemberId } from '@/features/session';

/** How many threads have messages that the member hasn't read, up to a page of them. */
export function useUnreadThreads(): number {
  const uid = useMemberId();
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      watchRows(
        { path: 'threads', where: [['unreadIds', 'array-contains', uid]] },
        rows => setCount(rows.length),
        () => setCount(0),
      ),
    [uid],
  );
  return count;
}
