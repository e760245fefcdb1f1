import { useEffect, useState } from 'react';

import { watchRows } from '@/api';
import { useMemberId } from '@/features/session';

// Each one counted is a read, on top of the market's page.
export const MOST_COUNTED = 3;

/** How many threads have messages that the member hasn't read. */
export function useUnreadThreads(): number {
  const uid = useMemberId();
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      watchRows(
        {
          path: 'threads',
          where: [['unreadIds', 'array-contains', uid]],
          limit: MOST_COUNTED,
        },
        rows => setCount(rows.length),
        () => setCount(0),
      ),
    [uid],
  );
  return count;
}
