export { accountRef, readAccount } from './access';
export { callable } from './callable';
export { cursorField, latestPage } from './cursors';
export {
  deleteAll,
  fromSnapshot,
  pagesOf,
  recount,
  unlessExists,
  unlessMissing,
} from './documents';
export type { Context, Feature, Job } from './feature';
export { keyedHash, randomCode, stableId } from './hashes';
export { BYLINE, DOCUMENT_ID, linkedDocuments } from './holdings';
export type { Holding, PersonLink } from './holdings';
export { html } from './pages/html';
export type { Html } from './pages/html';
export type { Page, PageContent, PageRequest } from './pages/page';
export { servePages } from './pages/servePages';
export { countUse, enforceLimit, rateLimits, tryAgainAt, windowEnd } from './rateLimits';
export { nullOn, refusal } from './refusal';
export type {
  AppleAccounts,
  Bucket,
  Clock,
  Mailer,
  Services,
  Settings,
  SmsSender,
} from './services';
export { sweepJob } from './sweepJob';
export { trigger } from './trigger';
export type { Trigger, Written } from './trigger';
