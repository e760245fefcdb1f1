import { onWake, toFailure } from '@/api';

import { sendQueued } from './sendQueued';

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 60_000;

// Rounds take turns, so that no reply is on its way twice.
let lastRound: Promise<void> = Promise.resolve();

/** Tries the queue now, whenever the link or the app comes back, and after each longer wait. */
export function keepSending(uid: string): () => void {
  let isStopped = false;
  let wait = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function round(): Promise<void> {
    clearTimeout(timer);
    const failure = isStopped ? null : await sendQueued(uid).catch(toFailure);
    if (failure && failure.kind !== 'offline' && !isStopped) {
      timer = setTimeout(start, wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    }
  }

  function start(): void {
    lastRound = lastRound.then(round);
  }

  const stopWaking = onWake(start);
  start();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWaking();
  };
}
