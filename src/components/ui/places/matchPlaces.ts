import { searchPlaces } from '@duocmua/domain/places';
import { compactText } from '@duocmua/domain/text';

import type { Place } from '@duocmua/domain/places';

/** Names that begin with what was typed come first: `la` offers Lai Châu before Gia Lai. */
export function matchPlaces(typed: string): Place[] {
  const start = compactText(typed);
  const rank = (place: Place): number =>
    compactText(place.name).startsWith(start) ? 0 : 1;
  return searchPlaces(typed).sort((a, b) => rank(a) - rank(b));
}
