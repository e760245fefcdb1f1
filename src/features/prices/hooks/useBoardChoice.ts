import { changeLocal, useLocal } from '@/api';
import { useOptionalMember } from '@/features/session';

import { chosenCategory, chosenRegion, homeRegion } from '../services/choices';

import type { RegionCode } from '@duocmua/domain/places';
import type { BoardRef, PriceCategory } from '@duocmua/domain/prices';

export type BoardChoice = BoardRef & {
  chooseRegion(region: RegionCode): void;
  chooseCategory(category: PriceCategory): void;
};

/** Which board the Prices tab shows. Null while the phone's store is being read. */
export function useBoardChoice(): BoardChoice | null {
  const shownAtHome = useLocal(homeRegion);
  const own = useOptionalMember()?.regionCode ?? shownAtHome;
  const chosen = useLocal(chosenRegion);
  const category = useLocal(chosenCategory);
  if (!own || !category || chosen === undefined) {
    return null;
  }
  return {
    category,
    regionCode: chosen?.insteadOf === own ? chosen.region : own,
    chooseRegion: region => changeLocal(chosenRegion, () => ({ region, insteadOf: own })),
    chooseCategory: next => changeLocal(chosenCategory, () => next),
  };
}
