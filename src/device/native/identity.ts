import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { AppleProof, Identity } from '../ports';

export type GoogleClients = { webClientId: string; iosClientId?: string };

async function apple(): Promise<AppleProof | null> {
  try {
    // The library makes the nonce, sends Apple its hash and answers it raw.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple answered with no token');
    }
    return { idToken: identityToken, rawNonce: nonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createIdentity(clients: GoogleClients): Identity {
  return {
    google: async () => {
      GoogleSignin.configure(clients);
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') {
        return null;
      }
      if (!data.idToken) {
        throw new Error('Google answered with no token');
      }
      return { idToken: data.idToken };
    },
    apple: Platform.OS === 'ios' ? apple : null,
    forget: async () => {
      // Signing out fails on a phone with no Google Play services.
      if (GoogleSignin.hasPreviousSignIn()) {
        GoogleSignin.configure(clients);
        await GoogleSignin.signOut();
      }
    },
  };
}
