import type { PostType } from './posts';

/** The gravest first, which settles a tie. */
export const REPORT_REASONS = ['scam', 'harmful', 'abuse', 'spam', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORTS_TO_HIDE = 3;

export type ReportTarget = { targetType: PostType; targetId: string };

/** `reports/{id}`, which only its reporter reads. */
export type Report = ReportTarget & {
  id: string;
  reporterId: string;
  reason: ReportReason;
  createdAt: number;
  resolved: boolean;
};

/** One path for each person and post. The purge deletes it, so the uid outlives nobody. */
export function reportPath(uid: string, { targetType, targetId }: ReportTarget): string {
  return `reports/${uid}_${targetType}_${targetId}`;
}

export function toReportReason(text: string | null): ReportReason {
  return REPORT_REASONS.find(reason => reason === text) ?? 'other';
}
