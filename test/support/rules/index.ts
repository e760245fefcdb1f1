export { storedAccount } from '../../../dev/seed/accounts';
export { EVERYONE, SIGNED_IN } from './people';
export { setUpRules } from './setUpRules';
