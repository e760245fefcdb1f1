import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useViewer } from '@/api';
import { useDevice } from '@/device';
import { useMemberId } from '@/features/session';

import { holdOpen, keepRead } from '../services/itemInView';
import { askOnce } from '../services/permission';

type Options = {
  /** The member now waits for someone's answer, so asking to notify them makes sense. */
  awaitsAnswer?: boolean;
};

/** For an item's screen: while it is open, its notices are read and raise no notification. */
export function useItemNotices(targetId: string, { awaitsAnswer }: Options = {}): void {
  const { notifier } = useDevice();
  const uid = useMemberId();
  const mayHaveUnread = useViewer(({ account }) => Boolean(account?.unreadNotices));

  useFocusEffect(useCallback(() => holdOpen(targetId), [targetId]));

  useFocusEffect(
    useCallback(
      () => (uid && mayHaveUnread ? keepRead(uid, targetId) : undefined),
      [uid, mayHaveUnread, targetId],
    ),
  );

  useEffect(() => {
    if (awaitsAnswer) {
      askOnce(notifier);
    }
  }, [awaitsAnswer, notifier]);
}
