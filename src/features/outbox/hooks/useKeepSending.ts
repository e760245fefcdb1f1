import { useEffect } from 'react';

import { useMemberId } from '@/features/session';

import { keepSending } from '../services/keepSending';

import type { SendRound } from '../services/keepSending';
import type { Queued } from '../services/queue';

/** For a feature's worker. It starts afresh when an item is added or tried again. */
export function useKeepSending(send: SendRound, unfinished: Queued[] = []): void {
  const uid = useMemberId();
  const ids = unfinished.map(({ id }) => id).join();
  useEffect(() => (uid && ids ? keepSending(send, uid) : undefined), [send, uid, ids]);
}
