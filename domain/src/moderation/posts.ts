import type { Byline } from '../accounts';

export const POST_TYPES = ['topic', 'reply', 'listing'] as const;

export type PostType = (typeof POST_TYPES)[number];

export const POST_COLLECTIONS = {
  topic: 'topics',
  reply: 'replies',
  listing: 'listings',
} as const;

/** All null for a former member. */
export type Person = { id: string | null; name: string | null; avatarUrl: string | null };

type Seller = {
  sellerId: string | null;
  sellerName: string | null;
  sellerAvatarUrl: string | null;
};

export type Authored = Byline | Seller;

export function authorOf(post: Authored): Person {
  return 'sellerId' in post
    ? { id: post.sellerId, name: post.sellerName, avatarUrl: post.sellerAvatarUrl }
    : { id: post.authorId, name: post.authorName, avatarUrl: post.authorAvatarUrl };
}
