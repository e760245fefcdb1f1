import { useEffect, useState } from 'react';

import { loadCount } from './stored';

// A frame's callback runs just before it is painted.
function nextPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Waits until what the phone holds is on screen. One saved value can lead to another. */
export async function savedContentDrawn(): Promise<void> {
  let ended: number;
  do {
    ended = loadCount.ended;
    await nextPaint();
  } while (loadCount.begun !== ended);
}

/** Holds back work that would otherwise evaluate Firebase before the first screen shows. */
export function useIsSavedContentDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    savedContentDrawn().then(() => setIsDrawn(true));
  }, []);
  return isDrawn;
}
