import { deployedName } from '@duocmua/domain/calls';
import { httpsCallable } from 'firebase/functions';

import { attempt, withRetries } from './attempts';
import { firebase } from './connection';

import type { Call } from '@duocmua/domain/calls';

type CallOptions = { deadlineMs?: number };

// Long enough for a function that has to start first.
const DEADLINE_MS = 20_000;

/** One try at a callable. */
export function call<C extends Call>(
  name: C['name'],
  input: C['input'],
  { deadlineMs = DEADLINE_MS }: CallOptions = {},
): Promise<C['output']> {
  return attempt(async () => {
    const { auth, functions } = firebase();
    await auth.authStateReady();
    // The SDK would swallow a failed token renewal and make the call as a guest.
    await auth.currentUser?.getIdToken();
    const send = httpsCallable(functions, deployedName(name), { timeout: deadlineMs });
    return (await send(input)).data;
  }, deadlineMs);
}

/** A callable that changes something, retried. It must be safe to run twice. */
export function callWrite<C extends Call>(
  name: C['name'],
  input: C['input'],
  options?: CallOptions,
): Promise<C['output']> {
  return withRetries(() => call<C>(name, input, options));
}
