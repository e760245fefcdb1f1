import { z } from 'zod';

import { fault } from '../faults';
import { findPlace } from '../places';
import { cropField, placeField, textField } from '../validation';

import { ACCOUNT_LIMITS } from './account';

import type { Profile } from './account';

const CROP_COUNT = fault('account.fault.cropCount', ACCOUNT_LIMITS.crops);

export const profileSchema = z.object({
  displayName: textField(ACCOUNT_LIMITS.displayName),
  place: placeField,
  crops: z
    .array(cropField)
    .overwrite(crops => [...new Set(crops)])
    .min(ACCOUNT_LIMITS.crops.min, CROP_COUNT)
    .max(ACCOUNT_LIMITS.crops.max, CROP_COUNT),
});

export type ProfileValues = z.output<typeof profileSchema>;

export function toProfile(
  { displayName, place, crops }: ProfileValues,
  avatarUrl: string | null,
): Profile {
  // The schema has already refused a place that doesn't exist.
  const { province, formerProvince, regionCode } = findPlace(place)!;
  return { displayName, avatarUrl, province, formerProvince, regionCode, crops };
}
