import { useIsFirstDraw } from '@/hooks/useIsFirstDraw';

import type { ReactNode } from 'react';

/** For the part of a page that starts out of view: it is drawn once the top is on screen. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstDraw() ? null : children;
}
