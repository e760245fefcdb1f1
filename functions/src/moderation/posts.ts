import { authorOf, POST_COLLECTIONS } from '@duocmua/domain/moderation';

import type {
  Authored,
  ReportedPost,
  ReportReason,
  ReportTarget,
} from '@duocmua/domain/moderation';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

/** A topic, a reply or a listing, as far as moderation cares. */
export type Post = Authored & {
  id: string;
  topicId?: string;
  title?: string;
  body?: string;
  description?: string;
  photoUrls: string[];
  hiddenReason: string | null;
  createdAt: number;
};

type Copy = Pick<
  ReportedPost,
  'authorId' | 'authorName' | 'authorAvatarUrl' | 'place' | 'title' | 'text' | 'photoUrls'
>;

type Records = {
  post: DocumentReference;
  row: DocumentReference;
  reports: Query;
  openReports: Query;
};

/** Where a post, its row in the queue and its reports are kept. */
export function recordsOf(
  db: Firestore,
  { targetType, targetId }: ReportTarget,
): Records {
  const reports = db
    .collection('reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
  return {
    post: db.collection(POST_COLLECTIONS[targetType]).doc(targetId),
    row: db.collection('reportedPosts').doc(`${targetType}_${targetId}`),
    reports,
    openReports: reports.where('resolved', '==', false),
  };
}

export function copyOf({ targetType }: ReportTarget, post: Post): Copy {
  const author = authorOf(post);
  return {
    authorId: author.id,
    authorName: author.name,
    authorAvatarUrl: author.avatarUrl,
    place: {
      type: targetType === 'listing' ? 'listing' : 'topic',
      id: post.topicId ?? post.id,
    },
    title: post.title ?? '',
    text: post.body ?? post.description ?? '',
    photoUrls: post.photoUrls,
  };
}

/** The fields that hide a post for a reason, or show it again for null. */
export function hiding(
  { targetType }: ReportTarget,
  hiddenReason: ReportReason | null,
): Record<string, unknown> {
  // A listing's status is its seller's to change, so it can't be what hides it.
  return targetType === 'listing'
    ? { hiddenReason, hidden: hiddenReason !== null }
    : { hiddenReason, status: hiddenReason ? 'hidden' : 'visible' };
}
