export {
  findPlace,
  FORMER_PROVINCES,
  partsOf,
  PROVINCE_CODES,
  provinceName,
  straddlesRegions,
} from './places';
export type { Place, PlaceRef } from './places';
export { REGION_CODES, regionName } from './regions';
export type { RegionCode } from './regions';
export { searchPlaces } from './searchPlaces';
