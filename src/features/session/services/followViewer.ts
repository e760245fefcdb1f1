import { DELETION_GRACE_MS } from '@duocmua/domain/privacy';

import {
  changeLocal,
  clearAfter,
  currentViewer,
  GUEST,
  loadLocal,
  setViewer,
  sweepPhotos,
  watchUser,
} from '@/api';

import { followAccount } from './followAccount';

import type { LocalValue, Viewer } from '@/api';
import type { Unsubscribe } from '@/device';

const lastViewer: LocalValue<Viewer> = {
  name: 'viewer',
  scope: 'public',
  initial: GUEST,
};

function publish(viewer: Viewer): void {
  setViewer(viewer);
  changeLocal(lastViewer, () => viewer);
}

/** Auth checks its stored user over the network, and saved screens mustn't wait for that. */
export async function restoreViewer(): Promise<void> {
  setViewer(await loadLocal(lastViewer));
}

/** Keeps the viewer in step with Auth and with the account record. */
export function followViewer(): Unsubscribe {
  let stopAccount: Unsubscribe | undefined;
  const stopUser = watchUser(uid => {
    const before = currentViewer();
    stopAccount?.();
    if (uid !== before.uid) {
      publish({ uid, account: null });
      if (before.uid) {
        clearAfter(before.uid, { isGone: isPastCancelling(before.account) });
      }
    }
    if (uid) {
      sweepPhotos(uid);
      stopAccount = followAccount(uid, account => publish({ uid, account }));
    }
  });
  return () => {
    stopUser();
    stopAccount?.();
  };
}

function isPastCancelling(account: Viewer['account']): boolean {
  return Date.now() >= (account?.deletionRequestedAt ?? Infinity) + DELETION_GRACE_MS;
}
