import { REPORT_REASONS } from './reports';

import type { ReportReason, ReportTarget } from './reports';
import type { Byline } from '../accounts';
import type { Call } from '../calls';
import type { NoticeTarget } from '../notices';

export type ReasonCount = { reason: ReportReason; count: number };

/** `reportedPosts/{id}`: a post that awaits review, copied so that a row costs one read. */
export type ReportedPost = ReportTarget &
  Omit<Byline, 'authorIsExpert'> & {
    id: string;
    /** Where the post is shown. */
    place: NoticeTarget;
    /** Empty for a reply. */
    title: string;
    text: string;
    photoUrls: string[];
    reasons: ReasonCount[];
    /** When it joined the queue, which tells one review of a post from a later one. */
    queuedAt: number;
    hiddenAt: number | null;
    isOperatorTold: boolean;
    rank: number;
  };

export const DECISIONS = ['restore', 'remove'] as const;

export type Decision = (typeof DECISIONS)[number];

export type ReviewPost = Call<
  'reviewPost',
  ReportTarget & { queuedAt: number; decision: Decision },
  null
>;

/** The commonest first. */
export function countReasons(given: ReportReason[]): ReasonCount[] {
  return REPORT_REASONS.map(reason => ({
    reason,
    count: given.filter(one => one === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

const BEYOND_ANY_TIME = 1e14;

/** Hidden posts lead, since their authors are waiting; then the oldest. */
export function queueRank(queuedAt: number, isHidden: boolean): number {
  return isHidden ? queuedAt : BEYOND_ANY_TIME + queuedAt;
}
