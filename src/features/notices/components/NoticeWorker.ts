import { useEffect } from 'react';

import { refreshSources } from '@/api';
import { useDevice } from '@/device';
import { useMemberId } from '@/features/session';
import { i18n } from '@/i18n';

import { useOpenNotice } from '../hooks/useOpenNotice';
import { inbox } from '../services/inbox';
import { isInView } from '../services/itemInView';
import { watchNewNotices } from '../services/watchNewNotices';
import { wordingOf } from '../services/wording';

import type { Notifier } from '@/device';
import type { Notice } from '@duocmua/domain/notices';

function raise(notifier: Notifier, notice: Notice): void {
  const { id, userId, target, isRead } = notice;
  if (!isRead && !isInView(target.id)) {
    notifier
      .show({
        id,
        ...wordingOf(notice, i18n.t),
        channelName: i18n.t('shell.notices'),
        data: { id, userId, target: JSON.stringify(target) },
      })
      // Where the system won't show it, the bell still does.
      .catch(() => undefined);
  }
}

/** Raises each new notice as a notification, and opens the one that is tapped. */
export function NoticeWorker(): null {
  const { notifier } = useDevice();
  const uid = useMemberId();
  const open = useOpenNotice();

  useEffect(() => {
    if (!uid) {
      return;
    }
    const stopWatching = watchNewNotices(uid, arrived => {
      refreshSources(inbox);
      arrived.forEach(notice => raise(notifier, notice));
    });
    const stopHearing = notifier.onOpen(({ id, userId, target }) => {
      // A notification can outlast its owner's sign-in on a shared phone.
      if (userId === uid) {
        open({ id, target: JSON.parse(target), isRead: false });
      }
    });
    return () => {
      stopWatching();
      stopHearing();
    };
  }, [uid, notifier, open]);

  return null;
}
