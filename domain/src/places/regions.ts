import type { Language, Translated } from '../text';

const REGION_NAMES = {
  north: { vi: 'Miền Bắc', en: 'North' },
  central: { vi: 'Miền Trung', en: 'Central' },
  highlands: { vi: 'Tây Nguyên', en: 'Highlands' },
  southEast: { vi: 'Đông Nam Bộ', en: 'South-East' },
  mekong: { vi: 'Miền Tây (ĐBSCL)', en: 'Mekong' },
} as const satisfies Record<string, Translated>;

export type RegionCode = keyof typeof REGION_NAMES;

export const REGION_CODES = Object.keys(REGION_NAMES) as RegionCode[];

export function regionName(region: RegionCode, language: Language): string {
  return REGION_NAMES[region][language];
}
