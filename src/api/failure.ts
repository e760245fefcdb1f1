import type { Failure, FailureKind } from '@/types/loading';

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(kind: FailureKind, fault?: string) {
    super(fault ?? kind);
    this.failure = fault ? { kind, fault } : { kind };
  }
}

// A dropped request is `unknown` to Firestore Lite and `internal` to a callable.
const KINDS: Record<string, FailureKind> = {
  unknown: 'unreachable',
  internal: 'unreachable',
  unavailable: 'unreachable',
  aborted: 'unreachable',
  cancelled: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  unauthenticated: 'signedOut',
  'user-token-expired': 'signedOut',
  'user-disabled': 'denied',
  'permission-denied': 'denied',
  'not-found': 'notFound',
  'invalid-argument': 'invalid',
  'already-exists': 'conflict',
  'failed-precondition': 'conflict',
  'resource-exhausted': 'rateLimited',
  'too-many-requests': 'rateLimited',
};

type SdkError = { code?: unknown; details?: { fault?: string } | null };

export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) {
    return error.failure;
  }
  const { code, details } = (error ?? {}) as SdkError;
  const kind = KINDS[String(code).replace(/^\w+\//, '')] ?? 'unknown';
  return details?.fault ? { kind, fault: details.fault } : { kind };
}

/** True when the link is at fault, so the same request may well succeed later. */
export function isLinkFailure({ kind }: Failure): boolean {
  return kind === 'offline' || kind === 'unreachable';
}
