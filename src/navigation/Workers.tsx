import { createElement } from 'react';

import { useIsSavedContentDrawn } from '@/api';
import { useMemberId } from '@/features/session';

import { WORKERS } from './features';

import type { ReactNode } from 'react';

/** The features' background work, started afresh for each member. */
export function Workers(): ReactNode {
  const uid = useMemberId();
  const isDrawn = useIsSavedContentDrawn();
  return (
    isDrawn &&
    uid &&
    WORKERS.map((worker, index) => createElement(worker(), { key: uid + index }))
  );
}
