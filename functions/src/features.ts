import { accounts } from './accounts';
import { rateLimits } from './core';
import { notices } from './notices';
import { photos } from './photos';
import { signIn } from './signIn';

import type { Feature } from './core';

export const FEATURES: Feature[] = [accounts, notices, photos, rateLimits, signIn];
