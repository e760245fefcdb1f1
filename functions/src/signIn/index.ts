import { sweepJob } from '../core';

import { CHALLENGES } from './challenges';
import { sendCode } from './sendCode';
import { verifyCode } from './verifyCode';

import type { Feature } from '../core';

export { findPhoneUser } from './phoneUsers';

export const signIn: Feature = {
  callables: [sendCode, verifyCode],
  jobs: { sweepSignInCodes: sweepJob(CHALLENGES) },
  // Keyed hashes alone, which are gone a day later.
  holdings: [{ collection: CHALLENGES, links: [] }],
};
