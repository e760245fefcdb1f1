import { dayOf } from '@duocmua/domain/dates';

import type { Day } from '@duocmua/domain/dates';

export function today(): Day {
  return dayOf(Date.now());
}
