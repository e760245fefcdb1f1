export { storedAccount } from '../../../dev/seed/accounts';
export { ANY_OWNER, EVERYONE, SIGNED_IN, THEMSELVES } from './people';
export { setUpRules } from './setUpRules';
