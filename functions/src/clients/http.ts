const DEADLINE_MS = 10_000;

/** For every request that leaves: a deadline, and no redirect, which could drop to plain HTTP. */
export function guarded(init: RequestInit = {}): RequestInit {
  return { redirect: 'error', signal: AbortSignal.timeout(DEADLINE_MS), ...init };
}

/** The body of a good answer. An error leaves the body out, since it may echo a secret. */
export async function bodyOf(service: string, response: Response): Promise<Buffer> {
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`${service} answered ${response.status}`);
  }
  return body;
}
