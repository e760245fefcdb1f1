import { watchRows } from '@/api';

import { noticesOf } from './inbox';

import type { Unsubscribe } from '@/device';
import type { Notice } from '@duocmua/domain/notices';

const RETRY_MS = 10_000;

/** Reports each notice once as it arrives or is raised again, but none that was already there. */
export function watchNewNotices(
  uid: string,
  onNew: (notices: Notice[]) => void,
): Unsubscribe {
  const reported = new Map<string, number>();
  // Taken from the newest notice, since the phone's clock may be far from the server's.
  let backlogEnd: number | undefined;
  let stopWatching: Unsubscribe | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function receive(rows: Notice[]): void {
    if (backlogEnd === undefined) {
      backlogEnd = rows[0]?.createdAt ?? 0;
      watch();
      return;
    }
    const fresh = rows.filter(({ id, createdAt }) => reported.get(id) !== createdAt);
    fresh.forEach(({ id, createdAt }) => reported.set(id, createdAt));
    if (fresh.length > 0) {
      onNew(fresh.reverse());
    }
  }

  function watch(): void {
    stopWatching?.();
    stopWatching = watchRows(
      backlogEnd === undefined
        ? { ...noticesOf(uid), limit: 1 }
        : noticesOf(uid, ['createdAt', '>', new Date(backlogEnd)]),
      receive,
      () => {
        retry = setTimeout(watch, RETRY_MS);
      },
    );
  }

  watch();
  return () => {
    clearTimeout(retry);
    stopWatching?.();
  };
}
