import { createContext } from 'react';

import type { Action } from '../basics/types';

/** Leaves the present screen. A failure offers it where trying again can't help. */
export const WayOut = createContext<Action | undefined>(undefined);
