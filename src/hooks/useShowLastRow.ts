import { useCallback, useEffect, useRef } from 'react';

import type { RefObject } from 'react';
import type { FlatList } from 'react-native';

const STEP_MS = 80;
const STEPS = 10;

/** A list knows only the heights of rows that it has drawn, so its end takes several steps. */
export function useShowLastRow<Row>(): [RefObject<FlatList<Row> | null>, () => void] {
  const list = useRef<FlatList<Row>>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  const show = useCallback(function step(left = STEPS): void {
    clearTimeout(timer.current);
    list.current?.scrollToEnd({ animated: false });
    if (left > 0) {
      timer.current = setTimeout(() => step(left - 1), STEP_MS);
    }
  }, []);

  return [list, show];
}
