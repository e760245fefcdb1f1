import { useMemo } from 'react';

import { useViewer } from '@/api';

import type { ListState } from '@/types/loading';

type ByAnyone = { authorId: string | null } | { sellerId: string | null };

export function useIsBlocked(uid: string | null): boolean {
  return useViewer(({ account }) => Boolean(uid && account?.blockedIds?.includes(uid)));
}

/** The same list without the posts of people whom the member has blocked. */
export function useWithoutBlocked<Row extends ByAnyone>(
  list: ListState<Row>,
): ListState<Row> {
  // As text, so that the record's other changes don't redraw the list.
  const blockedIds = useViewer(({ account }) => account?.blockedIds?.join());
  const rows = useMemo(() => {
    const blocked = new Set<string | null>(blockedIds?.split(','));
    return list.rows.filter(
      row => !blocked.has('sellerId' in row ? row.sellerId : row.authorId),
    );
  }, [list.rows, blockedIds]);
  return { ...list, rows };
}
