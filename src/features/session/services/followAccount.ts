import { callWrite, endSignIn, onWake, renewTokenFor, toFailure, watchDoc } from '@/api';

import type { Unsubscribe } from '@/device';
import type { Failure } from '@/types/loading';
import type { Account, OpenAccount } from '@duocmua/domain/accounts';

const RETRY_MS = 10_000;

/** Listens to the account record, so a new role, a ban or a notice shows at once. */
export function followAccount(
  uid: string,
  onAccount: (account: Account) => void,
): Unsubscribe {
  let stopWatching: Unsubscribe | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  // Only the latest record counts, and none once the user has left.
  let turn = 0;

  function fail({ kind }: Failure): void {
    if (kind === 'signedOut') {
      endSignIn();
    } else {
      retry ??= setTimeout(watch, RETRY_MS);
    }
  }

  async function receive(account: Account | null): Promise<void> {
    const mine = ++turn;
    try {
      await (account
        ? renewTokenFor(account.roles)
        : callWrite<OpenAccount>('openAccount', null));
      if (account && mine === turn) {
        onAccount(account);
      }
    } catch (error) {
      if (mine === turn) {
        fail(toFailure(error));
      }
    }
  }

  function stop(): void {
    turn += 1;
    clearTimeout(retry);
    retry = undefined;
    stopWatching?.();
  }

  function watch(): void {
    stop();
    // A listener can fail on a token that is merely late, which is no reason to sign out.
    stopWatching = watchDoc(`users/${uid}`, receive, () => fail({ kind: 'unreachable' }));
  }

  watch();
  const stopWake = onWake(() => retry && watch());
  return () => {
    stop();
    stopWake();
  };
}
