import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { callWrite, onWake } from '@/api';

import type { MarkThreadRead } from '@duocmua/domain/chat';

/** Tells the server that a message has been seen, while its thread is really in view. */
export function useMarkRead(threadId: string, messageId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      function mark(): void {
        if (messageId && AppState.currentState !== 'background') {
          // After a failure the count stands until the link returns or the thread reopens.
          callWrite<MarkThreadRead>('markThreadRead', { threadId, messageId }).catch(
            () => undefined,
          );
        }
      }
      mark();
      return onWake(mark);
    }, [threadId, messageId]),
  );
}
