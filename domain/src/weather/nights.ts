import { known } from './hours';

import type { Reading } from './forecast';
import type { SprayHour } from './spraying';

function extreme(pick: typeof Math.min, ...readings: Reading[]): Reading {
  const values = known(readings);
  return values.length > 0 ? pick(...values) : null;
}

/** Nobody sprays in the dark, so each night is one entry, with its low and its worst sky. */
export function foldNights(strip: SprayHour[]): SprayHour[] {
  const folded: SprayHour[] = [];
  for (const hour of strip) {
    const last = folded[folded.length - 1];
    if (last?.rating === 'night' && hour.rating === 'night') {
      last.temperature = extreme(Math.min, last.temperature, hour.temperature);
      last.code = extreme(Math.max, last.code, hour.code);
    } else {
      folded.push({ ...hour });
    }
  }
  return folded;
}
