import { readFault } from '@duocmua/domain/faults';

import { admit } from './access';
import { callerAddress } from './callerAddress';
import { enforceLimit } from './rateLimits';
import { refusal } from './refusal';

import type { Context } from './feature';
import type { RateLimit } from './rateLimits';
import type { Account, Member } from '@duocmua/domain/accounts';
import type { Call } from '@duocmua/domain/calls';
import type { CallableOptions, CallableRequest } from 'firebase-functions/https';
import type { ZodType } from 'zod';

const DEFAULT_LIMIT: RateLimit = { max: 600, per: 'hour' };

type Resources = Pick<
  CallableOptions,
  'memory' | 'cpu' | 'concurrency' | 'timeoutSeconds'
>;

/** What each level of access tells a handler about its caller. */
type Callers = {
  guest: { uid: string | null };
  /** A token alone, for the one call that comes before the record exists. */
  token: { uid: string };
  account: { uid: string; account: Account };
} & Record<'member' | 'expert' | 'editor', { uid: string; account: Member }>;

type Spec<C extends Call, Input> = {
  name: C['name'];
  input: ZodType<Input>;
  /** For each account, or for each address where there is no sign-in. */
  limit?: RateLimit;
  /** Keeps the call open to a banned or paused account. */
  evenIfRestricted?: boolean;
  options?: Resources;
} & {
  [Access in keyof Callers]: {
    access: Access;
    handle(
      input: Input,
      context: Context & Callers[Access] & { address: string },
    ): Promise<C['output']>;
  };
}[keyof Callers];

export type Callable = {
  name: string;
  options?: Resources;
  run(request: CallableRequest, context: Context): Promise<unknown>;
};

function parseInput<Input>(schema: ZodType<Input>, data: unknown): Input {
  const parsed = schema.safeParse(data ?? null);
  if (!parsed.success) {
    const messages = parsed.error.issues.map(issue => issue.message);
    throw refusal('invalid-argument', messages.find(readFault));
  }
  return parsed.data;
}

/** `Input` is what the schema gives, where that differs from what the app sends. */
export function callable<C extends Call, Input = C['input']>(
  spec: Spec<C, Input>,
): Callable {
  const { name, access, limit = DEFAULT_LIMIT, evenIfRestricted, options } = spec;

  async function run(request: CallableRequest, context: Context): Promise<unknown> {
    const uid = request.auth?.uid ?? null;
    if (!uid && access !== 'guest') {
      throw refusal('unauthenticated');
    }
    const needsRecord = uid && access !== 'guest' && access !== 'token';
    const account = needsRecord
      ? await admit(context, uid, { access, evenIfRestricted })
      : undefined;
    const address = callerAddress(request.rawRequest);
    await enforceLimit(context, [name, uid ?? address], limit);
    // The checks above give each level what `Callers` promises it.
    const caller = { uid, account } as Callers['member'];
    return spec.handle(parseInput(spec.input, request.data), {
      ...context,
      ...caller,
      address,
    });
  }

  return { name, options, run };
}
