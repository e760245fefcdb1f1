import { compactText, foldText } from '../text';

import { FORMER_PROVINCES, PROVINCES, provinceName } from './places';

import type { Place } from './places';

const TITLE = /^(?:tinh|thanh pho|tp)[. ]+(?=\S)/;

const byName = (a: Place, b: Place): number =>
  foldText(a.name) < foldText(b.name) ? -1 : 1;

/** Today's provinces, then former ones. A name that is both means today's province. */
export function searchPlaces(typed: string): Place[] {
  const wanted = compactText(foldText(typed).replace(TITLE, '').replace(/ cu$/, ''));
  const matches = (place: Place): boolean =>
    [place.name, ...place.aliases].some(name => compactText(name).includes(wanted));
  const renamed = FORMER_PROVINCES.filter(
    part => part.name !== provinceName(part.province),
  );
  return [PROVINCES, renamed].flatMap(places => places.filter(matches).sort(byName));
}
