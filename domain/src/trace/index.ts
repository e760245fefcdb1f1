export { EVENT_TYPES, TRACE_LIMITS } from './batch';
export type {
  Batch,
  BatchFields,
  EventFields,
  EventType,
  History,
  Trace,
  TraceEvent,
} from './batch';
export type {
  BatchWrite,
  DeleteBatch,
  GetTrace,
  Lookup,
  RemoveEvent,
  SaveBatch,
  SaveEvent,
} from './calls';
export { declareBatch, declareEvent, strikeEvent } from './changes';
export type { Change } from './changes';
export {
  BATCH_CODE_LENGTH,
  codeInAddress,
  formatBatchCode,
  isBatchCode,
  labelsAddress,
  parseBatchCode,
  traceAddress,
} from './codes';
export { batchFacts, earlyRemark, harvestFact, intervalRemark } from './describeBatch';
export { describeCorrections, describeEvents } from './describeHistory';
export type { EventPassage, Passage } from './describeHistory';
export { earlyHarvest, earlyHarvestWith } from './interval';
export type { EarlyHarvest } from './interval';
export {
  batchSchema,
  checkEventDate,
  checkHarvestDate,
  eventSchema,
  parseInterval,
} from './schemas';
export { TRACE_WORDS } from './words';
export type { TraceWords } from './words';
