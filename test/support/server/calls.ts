import { HttpsError } from 'firebase-functions/https';

import type { Role } from '@duocmua/domain/accounts';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

/** Whose token the call carries; null for a guest. */
type Caller = { id: string; roles?: Role[] } | null;

export type CallArguments = [data?: unknown, caller?: Caller, origin?: { ip?: string }];

export type Refusal = { code: string; fault?: string };

/** As the callable protocol does, turns `undefined` into null and empties a date. */
function overWire(data: unknown): any {
  return JSON.parse(
    JSON.stringify(data, function replace(key, value) {
      return this[key] instanceof Date ? {} : (value ?? null);
    }),
  );
}

export async function runCallable(
  callable: CallableFunction<unknown, unknown>,
  ...[data, caller, { ip = '127.0.0.1' } = {}]: CallArguments
): Promise<any> {
  const request = {
    data: overWire(data),
    auth: caller ? { uid: caller.id, token: { roles: caller.roles } } : undefined,
    rawRequest: { ip, headers: { 'x-forwarded-for': ip } },
  };
  return overWire(await callable.run(request as unknown as CallableRequest));
}

/** Fails when the call succeeds, or ends in an error that wasn't meant for the caller. */
export function refusalOf(call: Promise<unknown>): Promise<Refusal> {
  return call.then(
    answer => {
      throw new Error(`The call was not refused, and answered ${JSON.stringify(answer)}`);
    },
    error => {
      if (!(error instanceof HttpsError)) {
        throw error;
      }
      return { code: error.code, ...(error.details as object) };
    },
  );
}
