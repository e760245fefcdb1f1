import { onWake, toFailure } from '@/api';

import type { Failure } from '@/types/loading';

/** Sends what a member has queued, and answers the failure that stopped it. */
export type SendRound = (uid: string) => Promise<Failure | null>;

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 60_000;

// A queue's rounds take turns, so that nothing is on its way twice.
const lastRounds = new Map<SendRound, Promise<void>>();

/** Tries the queue now, whenever the link or the app comes back, and after each longer wait. */
export function keepSending(send: SendRound, uid: string): () => void {
  let isStopped = false;
  let wait = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function round(): Promise<void> {
    clearTimeout(timer);
    const failure = isStopped ? null : await send(uid).catch(toFailure);
    if (failure && failure.kind !== 'offline' && !isStopped) {
      timer = setTimeout(start, wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    }
  }

  function start(): void {
    lastRounds.set(send, Promise.resolve(lastRounds.get(send)).then(round));
  }

  const stopWaking = onWake(start);
  start();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWaking();
  };
}
