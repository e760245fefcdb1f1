import { useCallback, useContext, useRef } from 'react';

import { RevealContext } from './RevealContext';

import type { RefObject } from 'react';
import type { View } from 'react-native';

type Reveal = { frame: RefObject<View | null>; reveal(): void };

/** `reveal` scrolls the page until the view that holds `frame` is at its top. */
export function useReveal(): Reveal {
  const scrollTo = useContext(RevealContext);
  const frame = useRef<View>(null);
  const reveal = useCallback(() => {
    if (frame.current) {
      scrollTo?.(frame.current);
    }
  }, [scrollTo]);
  return { frame, reveal };
}
