import type { CropId } from '../crops';
import type { PlaceRef, RegionCode } from '../places';

export type Role = 'farmer' | 'expert' | 'editor';

export const ACCOUNT_LIMITS = {
  displayName: { min: 2, max: 50 },
  crops: { min: 1, max: 10 },
  referralCodeLength: 8,
} as const;

/** What the owner writes. */
export type Profile = PlaceRef & {
  displayName: string;
  avatarUrl: string | null;
  regionCode: RegionCode;
  crops: CropId[];
};

/** What the server alone writes. Times here and in every document type are in ms. */
export type Standing = {
  id: string;
  authUid: string;
  roles: Role[];
  referralCode: string;
  referredBy: string | null;
  referralCount: number;
  unreadNotices: number;
  banned: boolean;
  pausedUntil: number | null;
  /** Whom they have blocked. Absent until they first block someone. */
  blockedIds?: string[];
  createdAt: number;
  deletionRequestedAt: number | null;
};

/** `users/{uid}` from the first authentication until Profile setup ends. */
export type NewAccount = Standing & { termsAcceptedAt: null };

/** `users/{uid}` from then on. */
export type Member = Standing & Profile & { termsAcceptedAt: number };

export type Account = NewAccount | Member;

/** Copied onto each post so that a row costs one read. All null for a former member. */
export type Byline = {
  authorId: string | null;
  authorName: string | null;
  authorAvatarUrl: string | null;
  authorIsExpert: boolean;
};

export function isMember(account: Account | null | undefined): account is Member {
  return typeof account?.termsAcceptedAt === 'number';
}

export function bylineOf(member: Member): Byline {
  return {
    authorId: member.id,
    authorName: member.displayName,
    authorAvatarUrl: member.avatarUrl,
    authorIsExpert: member.roles.includes('expert'),
  };
}
