import type { LocalValue } from '@/api';
import type { RegionCode } from '@duocmua/domain/places';
import type { PriceCategory } from '@duocmua/domain/prices';

/** The region of the movers that Home last showed. */
export const homeRegion: LocalValue<RegionCode> = {
  name: 'homePriceRegion',
  scope: 'personal',
  initial: 'mekong',
};

/** `insteadOf` is the viewer's own region at the time: when they move, the choice lapses. */
export const chosenRegion: LocalValue<{
  region: RegionCode;
  insteadOf: RegionCode;
} | null> = {
  name: 'priceRegion',
  scope: 'personal',
  initial: null,
};

export const chosenCategory: LocalValue<PriceCategory> = {
  name: 'priceCategory',
  scope: 'personal',
  initial: 'fertilizer',
};
