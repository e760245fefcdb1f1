import { useCallback, useEffect, useRef } from 'react';

import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { ViewProps } from 'react-native';

/** How much of the items before the chosen one stays in sight. */
const LEAD_IN = 120;

type ChosenInView = {
  scroller: RefObject<ScrollView | null>;
  trackItem(value: string): ViewProps['onLayout'];
};

/** Keeps the chosen item of a sideways row on screen. */
export function useChosenInView(chosen: string | null): ChosenInView {
  const scroller = useRef<ScrollView>(null);
  const starts = useRef(new Map<string | null, number>());
  const show = useCallback((start: number, animated: boolean) => {
    scroller.current?.scrollTo({ x: Math.max(start - LEAD_IN, 0), animated });
  }, []);

  useEffect(() => show(starts.current.get(chosen) ?? 0, true), [chosen, show]);

  return {
    scroller,
    trackItem: value => event => {
      const { x } = event.nativeEvent.layout;
      starts.current.set(value, x);
      if (value === chosen) {
        show(x, false);
      }
    },
  };
}
