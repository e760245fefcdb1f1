import { likePath } from '@duocmua/domain/forum';

import { createDoc, currentViewer, fetchPage, removeDoc, serverTime } from '@/api';

import { keepMark, markAt, restoreMarks, setMark } from './likeMarks';

import type { LikeTarget } from '@duocmua/domain/forum';

// The most that Firestore takes in one `in` filter.
const IDS_A_QUERY = 30;
const COUNTED_WITHIN_MS = 30_000;

const checked = new Set<string>();
const writing = new Set<string>();

async function check(uid: string, targets: LikeTarget[]): Promise<void> {
  const paths = targets.map(target => likePath(uid, target));
  const before = paths.map(markAt);
  paths.forEach(path => checked.add(path));
  try {
    const { rows } = await fetchPage<LikeTarget>({
      path: 'likes',
      where: [
        ['userId', '==', uid],
        ['postId', 'in', targets.map(({ postId }) => postId)],
      ],
      limit: IDS_A_QUERY,
    });
    const liked = new Set(rows.map(like => likePath(uid, like)));
    paths.forEach((path, place) => {
      const isLiked = liked.has(path);
      // A tap made since the request set out is newer than its answer.
      if (markAt(path) === before[place] && before[place].isLiked !== isLiked) {
        setMark(path, { ...before[place], isLiked });
        keepMark(uid, path, isLiked);
      }
    });
  } catch {
    // The kept marks serve until the list is next read.
    paths.forEach(path => checked.delete(path));
  }
}

/** Finds which of these posts the user likes. `savedAt` is when their counts were read. */
export async function loadMarks(
  uid: string,
  targets: LikeTarget[],
  savedAt: number,
): Promise<void> {
  await restoreMarks(uid);
  const idle = targets.filter(target => !writing.has(likePath(uid, target)));
  for (const path of idle.map(target => likePath(uid, target))) {
    const { isLiked, tap } = markAt(path);
    if (tap && savedAt > tap.at + COUNTED_WITHIN_MS) {
      setMark(path, { isLiked });
    }
  }
  const unknown = idle.filter(target => !checked.has(likePath(uid, target)));
  while (unknown.length > 0) {
    await check(uid, unknown.splice(0, IDS_A_QUERY));
  }
}

/** Shows at once. One write is out at a time and the last tap wins; a failure undoes it. */
export async function toggleLike(
  uid: string,
  target: LikeTarget,
  count: number,
): Promise<void> {
  const path = likePath(uid, target);
  const { isLiked, tap } = markAt(path);
  const wasLiked = tap?.count === count ? tap.wasLiked : isLiked;
  setMark(path, { isLiked: !isLiked, tap: { count, wasLiked, at: Date.now() } });
  if (writing.has(path)) {
    return;
  }
  writing.add(path);
  let stored = isLiked;
  try {
    while (markAt(path).isLiked !== stored && currentViewer().uid === uid) {
      await (stored
        ? removeDoc(path)
        : createDoc(path, {}, { ...target, userId: uid, createdAt: serverTime() }));
      stored = !stored;
      keepMark(uid, path, stored);
    }
  } finally {
    writing.delete(path);
    if (markAt(path).isLiked !== stored) {
      setMark(path, { ...markAt(path), isLiked: stored });
      // The write may have landed unseen.
      checked.delete(path);
    }
  }
}
