import { isMember } from '@duocmua/domain/accounts';
import { isPastCancelling } from '@duocmua/domain/privacy';

import {
  changeLocal,
  clearAfter,
  currentViewer,
  GUEST,
  loadLocal,
  setViewer,
  signInWithToken,
  sweepPhotos,
  watchUser,
} from '@/api';

import { followAccount } from './followAccount';

import type { LocalValue, Viewer } from '@/api';
import type { Unsubscribe } from '@/device';
import type { Account, Member } from '@duocmua/domain/accounts';

const lastViewer: LocalValue<Viewer> = {
  name: 'viewer',
  scope: 'public',
  initial: GUEST,
};

let arriving: Account | null = null;

function publish(viewer: Viewer): void {
  setViewer(viewer);
  changeLocal(lastViewer, () => viewer);
}

/** Auth checks its stored user over the network, and saved screens mustn't wait for that. */
export async function restoreViewer(): Promise<void> {
  setViewer(await loadLocal(lastViewer));
}

/** The record comes with the token, so the next screen needn't wait for the listener. */
export function signInAs(account: Account, token: string): Promise<void> {
  arriving = account;
  return signInWithToken(token);
}

/** Shows a change that the server has accepted, however late the listener reports it. */
export function patchAccount(id: string, changes: Partial<Member>): void {
  const { uid, account } = currentViewer();
  if (account?.id === id) {
    publish({ uid, account: { ...account, ...changes } as Account });
  }
}

/** Keeps the viewer in step with Auth and with the account record. */
export function followViewer(): Unsubscribe {
  let stopAccount: Unsubscribe | undefined;
  const stopUser = watchUser(uid => {
    const before = currentViewer();
    stopAccount?.();
    if (uid !== before.uid) {
      publish({ uid, account: arriving?.id === uid ? arriving : null });
      arriving = null;
      if (before.uid) {
        clearAfter(before.uid, { isGone: isPastCancelling(before.account, Date.now()) });
      }
    }
    if (uid) {
      sweepPhotos(uid);
      stopAccount = followAccount(uid, account => {
        // A slow listener can still deliver the record as it was before Profile setup.
        if (isMember(account) || !isMember(currentViewer().account)) {
          publish({ uid, account });
        }
      });
    }
  });
  return () => {
    stopUser();
    stopAccount?.();
  };
}
