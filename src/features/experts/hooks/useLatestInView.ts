import { useEffect, useRef } from 'react';

import { useShowLastRow } from '@/hooks/useShowLastRow';

import type { ListState } from '@/types/loading';
import type { FollowUp } from '@duocmua/domain/experts';
import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

/** Scrolls to the end on request, and again when the message that was just sent arrives. */
export function useLatestInView({ rows }: ListState<FollowUp>): {
  list: RefObject<FlatList<FollowUp> | null>;
  showLatest(): void;
  expectOwn(): void;
} {
  const [list, showLast] = useShowLastRow<FollowUp>();
  const isExpecting = useRef(false);
  const latestId = rows.at(-1)?.id;

  useEffect(() => {
    if (isExpecting.current) {
      isExpecting.current = false;
      showLast();
    }
  }, [latestId, showLast]);

  return {
    list,
    showLatest: () => showLast(),
    expectOwn() {
      isExpecting.current = true;
      showLast();
    },
  };
}
