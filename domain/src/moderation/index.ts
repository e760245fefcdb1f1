export type { AuditAction, AuditEntry } from './audit';
export { blockId, MAX_BLOCKS } from './blocks';
export type { Block } from './blocks';
export { HOURLY_LIMITS } from './flood';
export type { FloodKind } from './flood';
export { MEMBER_GROUPS, toMemberCard } from './members';
export type {
  FindMembers,
  GetMember,
  MemberCard,
  MemberGroup,
  MemberQuery,
  SetBanned,
  SetExpert,
} from './members';
export { authorOf, POST_COLLECTIONS, POST_TYPES } from './posts';
export type { Authored, Person, PostType } from './posts';
export { countReasons, DECISIONS, queueRank } from './queue';
export type { Decision, ReportedPost, ReviewPost } from './queue';
export { REPORT_REASONS, reportPath, REPORTS_TO_HIDE, toReportReason } from './reports';
export type { Report, ReportReason, ReportTarget } from './reports';
