import type { Identity } from '@/device';

/** Stands in for the system's account chooser. Null when the user backs out. */
export type ChooseEmail = (provider: 'Google' | 'Apple') => Promise<string | null>;

// The Auth emulator takes a token's claims as plain JSON.
function unsignedToken(email: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true });
}

export function unsignedIdentity(chooseEmail: ChooseEmail): Identity {
  return {
    google: async () => {
      const email = await chooseEmail('Google');
      return email ? { idToken: unsignedToken(email) } : null;
    },
    apple: async () => {
      const email = await chooseEmail('Apple');
      return email
        ? {
            idToken: unsignedToken(email),
            rawNonce: 'unchecked',
            authorizationCode: email,
          }
        : null;
    },
    // No account is remembered: the chooser opens every time.
    forget: async () => {},
  };
}
