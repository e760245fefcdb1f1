export { DELETION_EFFECTS, DELETION_GUIDE } from './deletionGuide';
export { PRIVACY_NOTICE } from './privacyNotice';
export { TERMS } from './terms';
export type { LegalText } from './types';
