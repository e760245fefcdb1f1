import { useDeferredValue } from 'react';

/** True for the render that mounts. What it leaves out follows without holding up a frame. */
export function useIsFirstDraw(): boolean {
  return useDeferredValue(false, true);
}
