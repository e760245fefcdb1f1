import { connection } from './connection';
import { FailureError, toFailure } from './failure';
import { currentViewer } from './viewer';

const DEADLINE_MS = 12_000;
const RETRY_WAITS_MS = [500, 1500, 3000];

/** One try: refused at once with no connection, and given up on at the deadline. */
export async function attempt<T>(
  request: () => Promise<T>,
  deadlineMs = DEADLINE_MS,
): Promise<T> {
  if (!connection().device.network.isOnline()) {
    throw new FailureError('offline');
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new FailureError('unreachable')), deadlineMs);
  });
  try {
    return await Promise.race([request(), deadline]);
  } finally {
    clearTimeout(timer);
  }
}

/** A try and three more. A lost answer hides a success, so `request` must be repeatable. */
export async function withRetries<T>(request: () => Promise<T>): Promise<T> {
  const { uid } = currentViewer();
  for (const wait of RETRY_WAITS_MS) {
    try {
      return await request();
    } catch (error) {
      const { kind, fault } = toFailure(error);
      if (kind !== 'unreachable' || fault) {
        throw error;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, wait));
    // One person's write must never go out under the next person's name.
    if (currentViewer().uid !== uid) {
      throw new FailureError('signedOut');
    }
  }
  return request();
}
