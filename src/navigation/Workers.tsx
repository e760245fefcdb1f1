import { createElement } from 'react';

import { useMemberId } from '@/features/session';

import { WORKERS } from './features';

import type { ReactNode } from 'react';

/** The features' background work, started afresh for each member. */
export function Workers(): ReactNode {
  const uid = useMemberId();
  return (
    uid && WORKERS.map((worker, index) => createElement(worker(), { key: uid + index }))
  );
}
