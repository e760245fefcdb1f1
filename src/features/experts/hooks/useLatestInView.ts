import { useEffect, useRef } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

import type { ListState } from '@/types/loading';
import type { FollowUp } from '@duocmua/domain/experts';
import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

const LAYOUT_MS = 150;

/** Scrolls to the end on request, and again when the message that was just sent arrives. */
export function useLatestInView({ rows }: ListState<FollowUp>): {
  list: RefObject<FlatList<FollowUp> | null>;
  showLatest(): void;
  expectOwn(): void;
} {
  const list = useRef<FlatList<FollowUp>>(null);
  const isExpecting = useRef(false);
  const showLatest = useStableCallback(() => list.current?.scrollToEnd());
  const latestId = rows.at(-1)?.id;

  useEffect(() => {
    if (isExpecting.current) {
      isExpecting.current = false;
      // The list can scroll to a row only once it has measured it.
      setTimeout(showLatest, LAYOUT_MS);
    }
  }, [latestId, showLatest]);

  return {
    list,
    showLatest,
    expectOwn() {
      isExpecting.current = true;
      showLatest();
    },
  };
}
