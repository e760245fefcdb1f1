import type { Firestore, Query } from 'firebase-admin/firestore';

/** In place of a field's name, where the id of a top-level document is the uid. */
export const DOCUMENT_ID = '__name__';

/** One way in which a collection's documents are tied to a person. */
export type PersonLink = {
  /** The field that holds their uid, or `DOCUMENT_ID`. */
  user: string;
  /** Whether these documents belong in that person's export, or which of their fields do. */
  exported: boolean | string[];
  /**
   * A document that is kept loses `user`, `copies` and `photos`. `blank` names further
   * fields to empty, and `pullFrom` the lists to take the uid out of.
   */
  purge: 'delete' | { blank: string[]; pullFrom?: string[] };
  /** The fields that copy the account, which the server keeps current. */
  copies?: { name?: string; avatar?: string; expert?: string };
  /** The fields that hold the address of a photo of theirs, or a list of them. */
  photos?: string[];
};

export type Holding = {
  collection: string;
  /** Then `collection` is the group's name, and each `user` field needs a group index. */
  isSubcollection?: boolean;
  /** Empty where the collection holds nothing personal. */
  links: PersonLink[];
};

/** The part of a link that every document with a `Byline` shares. */
export const BYLINE = {
  user: 'authorId',
  copies: { name: 'authorName', avatar: 'authorAvatarUrl', expert: 'authorIsExpert' },
} as const;

export function linkedDocuments(
  db: Firestore,
  { collection, isSubcollection }: Holding,
  link: PersonLink,
  uid: string,
): Query {
  const all = isSubcollection
    ? db.collectionGroup(collection)
    : db.collection(collection);
  return all.where(link.user, '==', uid);
}
