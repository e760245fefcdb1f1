export { ACCOUNT_LIMITS, bylineOf, isMember } from './account';
export type { Account, Byline, Member, NewAccount, Role, Standing } from './account';
export type { LinkReferral, OpenAccount } from './calls';
export { profileSchema, toProfile } from './profile';
export { referralCodeField } from './referral';
export type { Referral } from './referral';
export { writeRestriction } from './restriction';
