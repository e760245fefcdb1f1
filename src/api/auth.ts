import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import { attempt, withRetries } from './attempts';
import { connection, firebase } from './connection';

import type { AppleProof, Unsubscribe } from '@/device';
import type { Role } from '@duocmua/domain/accounts';
import type { AuthCredential, User } from 'firebase/auth';

export function watchUser(listener: (uid: string | null) => void): Unsubscribe {
  return onAuthStateChanged(firebase().auth, user => listener(user?.uid ?? null));
}

/** Retried, because the code that earned the token can't be used again. */
export async function signInWithToken(token: string): Promise<void> {
  await withRetries(() => attempt(() => signInWithCustomToken(firebase().auth, token)));
}

async function signInWith(credential: AuthCredential): Promise<void> {
  await attempt(() => signInWithCredential(firebase().auth, credential));
}

export function signInWithGoogle(idToken: string): Promise<void> {
  return signInWith(GoogleAuthProvider.credential(idToken));
}

export function signInWithApple({ idToken, rawNonce }: AppleProof): Promise<void> {
  return signInWith(new OAuthProvider('apple.com').credential({ idToken, rawNonce }));
}

async function signedInUser(): Promise<User | null> {
  const { auth } = firebase();
  await auth.authStateReady();
  return auth.currentUser;
}

export async function usesApple(): Promise<boolean> {
  const providers = (await signedInUser())?.providerData ?? [];
  return providers.some(({ providerId }) => providerId === 'apple.com');
}

/** The phone number or e-mail address that the user signs in with. Auth alone holds it. */
export async function signInAddress(): Promise<string | null> {
  const user = await signedInUser();
  return user?.phoneNumber ?? user?.email ?? null;
}

export async function endSignIn(): Promise<void> {
  await signOut(firebase().auth);
  await connection().device.identity.forget();
}

/** A token keeps its claims for an hour, and the rules refuse a role that it lacks. */
export async function renewTokenFor(roles: Role[]): Promise<void> {
  const user = firebase().auth.currentUser;
  const held = ((await user?.getIdTokenResult())?.claims.roles ?? []) as Role[];
  if (roles.some(role => !held.includes(role))) {
    await user?.getIdToken(true);
  }
}
