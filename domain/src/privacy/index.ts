export {
  cancelDeadline,
  DELETION_DAYS,
  DELETION_GRACE_MS,
  isPastCancelling,
  PURGE_HOUR,
  purgeDay,
} from './deletion';
export type { CancelDeletion, RequestDeletion } from './deletion';
export { joinExport } from './export';
export type { ExportCursor, ExportMyData, ExportPart, HeldRecord } from './export';
