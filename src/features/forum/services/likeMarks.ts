import { changeLocal, loadLocal } from '@/api';

import type { LocalValue } from '@/api';

export type LikeMark = {
  isLiked: boolean;
  /** How things stood when the user tapped. The server counts the tap a little later. */
  tap?: { count: number; wasLiked: boolean; at: number };
};

const NO_MARK: LikeMark = { isLiked: false };
const KEPT_MARKS = 300;

const likedPaths: LocalValue<string[]> = {
  name: 'likes',
  scope: 'personal',
  initial: [],
};

// By the like's path, which holds the uid. Outside the store, so a tap draws one button.
const marks = new Map<string, LikeMark>();
const listeners = new Set<() => void>();

export function markAt(path: string): LikeMark {
  return marks.get(path) ?? NO_MARK;
}

export function setMark(path: string, mark: LikeMark): void {
  marks.set(path, mark);
  listeners.forEach(listener => listener());
}

export function watchMarks(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A count that has moved since the tap is taken to include it. */
export function countWith({ isLiked, tap }: LikeMark, count: number): number {
  const change = tap?.count === count ? Number(isLiked) - Number(tap.wasLiked) : 0;
  return Math.max(count + change, Number(isLiked));
}

export async function restoreMarks(uid: string): Promise<void> {
  for (const path of await loadLocal(likedPaths, uid)) {
    if (!marks.has(path)) {
      setMark(path, { isLiked: true });
    }
  }
}

/** Keeps what the server is known to hold, so that it shows at once after a restart. */
export function keepMark(uid: string, path: string, isLiked: boolean): void {
  changeLocal(
    likedPaths,
    kept =>
      [...(isLiked ? [path] : []), ...kept.filter(other => other !== path)].slice(
        0,
        KEPT_MARKS,
      ),
    uid,
  ).catch(() => undefined);
}
