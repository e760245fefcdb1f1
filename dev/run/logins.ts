import { formatPhone } from '@duocmua/domain/signIn';

import { TEST_LOGINS } from '../seed/profiles';

export function printLogins(): void {
  console.log('\nSign in with one of these numbers, or sign up with any other:');
  for (const [role, { phone, displayName }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${role}  ${formatPhone(phone)}  ${displayName}`);
  }
  console.log('\nEach SMS code is printed here. Ctrl-C stops everything.');
}
