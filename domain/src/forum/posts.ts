import { cropName } from '../crops';
import { excerpt } from '../text';

import type { Byline } from '../accounts';
import type { Call } from '../calls';
import type { CropId } from '../crops';
import type { Searchable } from '../search';

export const FORUM_LIMITS = {
  title: { min: 5, max: 150 },
  body: { min: 10, max: 5000 },
  /** A reply may be a photo alone. */
  reply: { min: 0, max: 2000 },
  photos: 4,
  excerpt: 160,
  pageSize: 20,
} as const;

type Post = Byline & {
  id: string;
  body: string;
  photoUrls: string[];
  likeCount: number;
  status: 'visible' | 'hidden';
  hiddenReason: string | null;
  createdAt: number;
};

/** `topics/{id}`. */
export type Topic = Post & {
  crop: CropId;
  title: string;
  replyCount: number;
  /** The time of the latest reply that `replyCount` includes, or else of the topic. */
  lastActivityAt: number;
};

/** `replies/{id}`. */
export type Reply = Post & { topicId: string };

/** A topic as lists carry it, with only the start of its body. */
export type TopicRow = Omit<Topic, 'body'> & { excerpt: string };

/** `mine` is the caller's own topics, the hidden ones too, newest first. */
export const TOPIC_VIEWS = ['newest', 'active', 'mine'] as const;

export type TopicView = (typeof TOPIC_VIEWS)[number];

export type ListTopics = Call<
  'listTopics',
  { view: TopicView; crop: CropId | null; cursor: string | null },
  { rows: TopicRow[]; next: string | null }
>;

export function toTopicRow({ body, ...topic }: Topic): TopicRow {
  return { ...topic, excerpt: excerpt(body, FORUM_LIMITS.excerpt) };
}

export const TOPIC_SEARCH: Searchable<Topic, TopicRow> = {
  collection: 'topics',
  filters: ['crop'],
  isListed: topic => topic.status === 'visible',
  textsOf: ({ title, body, crop }) =>
    crop === 'other' ? [title, body] : [title, cropName(crop, 'vi'), body],
  timeOf: topic => topic.createdAt,
  toRow: toTopicRow,
};
