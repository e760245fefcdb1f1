import { FORMER_ROWS } from './formerProvinces';
import { PROVINCE_ROWS } from './provinces';

import type { RegionCode } from './regions';

/** What is stored: today's province, and the former one if the person chose by it. */
export type PlaceRef = { province: string; formerProvince: string | null };

export type Place = PlaceRef & {
  name: string;
  aliases: string[];
  regionCode: RegionCode;
  lat: number;
  lon: number;
};

export const PROVINCES: Place[] = PROVINCE_ROWS.map(
  ([province, name, regionCode, lat, lon, ...aliases]) => ({
    province,
    formerProvince: null,
    name,
    aliases,
    regionCode,
    lat,
    lon,
  }),
);

export const FORMER_PROVINCES: Place[] = FORMER_ROWS.map(
  ([formerProvince, name, province, regionCode, lat, lon, ...aliases]) => ({
    province,
    formerProvince,
    name,
    aliases,
    regionCode,
    lat,
    lon,
  }),
);

export const PROVINCE_CODES: string[] = PROVINCES.map(place => place.province);

export function findPlace({ province, formerProvince }: PlaceRef): Place | undefined {
  return (formerProvince ? FORMER_PROVINCES : PROVINCES).find(
    place => place.province === province && place.formerProvince === formerProvince,
  );
}

export function provinceName(province: string): string {
  return findPlace({ province, formerProvince: null })?.name ?? province;
}

/** The former provinces that make up one of today's. */
export function partsOf(province: string): Place[] {
  return FORMER_PROVINCES.filter(part => part.province === province);
}

/** True where the province alone doesn't tell the price region, so the part must be asked. */
export function straddlesRegions(province: string): boolean {
  return new Set(partsOf(province).map(part => part.regionCode)).size > 1;
}
