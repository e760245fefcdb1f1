/** A topic or a reply. Only a reply has `topicId`. */
export type Likeable = { id: string; likeCount: number; topicId?: string };

/** What `likes/{id}` holds, beside `userId` and `createdAt`. */
export type LikeTarget = {
  collection: 'topics' | 'replies';
  postId: string;
  topicId: string;
};

export function likeTargetOf({ id, topicId }: Likeable): LikeTarget {
  return {
    collection: topicId ? 'replies' : 'topics',
    postId: id,
    topicId: topicId ?? id,
  };
}

/** One path for each person and post, so nobody can like a post twice. */
export function likePath(uid: string, { collection, postId }: LikeTarget): string {
  return `likes/${uid}_${collection}_${postId}`;
}
