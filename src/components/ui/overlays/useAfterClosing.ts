import { useRef } from 'react';
import { Platform } from 'react-native';

type AfterClosing = {
  afterClosing(next: () => void): void;
  /** For the modal that is closing. */
  onDismiss(): void;
};

/** iOS can't present a camera, share sheet or dialog until the last modal has gone. */
export function useAfterClosing(): AfterClosing {
  const waiting = useRef<(() => void) | null>(null);
  return {
    afterClosing: next => {
      if (Platform.OS === 'ios') {
        waiting.current = next;
      } else {
        next();
      }
    },
    onDismiss: () => {
      waiting.current?.();
      waiting.current = null;
    },
  };
}
