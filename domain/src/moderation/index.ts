export { blockId, MAX_BLOCKS } from './blocks';
export type { Block } from './blocks';
export { authorOf, POST_COLLECTIONS } from './posts';
export type { Authored, Person, PostType } from './posts';
export { REPORT_REASONS, reportPath, REPORTS_TO_HIDE, toReportReason } from './reports';
export type { Report, ReportReason, ReportTarget } from './reports';
