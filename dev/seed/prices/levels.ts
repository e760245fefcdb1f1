import type { RegionCode } from '@duocmua/domain/places';

/** `spread` is the width of the range, 0 for a single price; `age` is the latest record's, in days. */
export type Level = [
  item: string,
  unit: string,
  price: number,
  spread: number,
  regions: RegionCode[],
  age?: number,
];

const SOUTH: RegionCode[] = ['mekong', 'southEast'];
const UPLANDS: RegionCode[] = ['highlands', 'southEast'];

export const LEVELS: Level[] = [
  ['ureaCaMau', 'bag50', 630_000, 40_000, SOUTH],
  ['ureaPhuMy', 'bag50', 635_000, 50_000, ['mekong', 'highlands', 'central']],
  ['ureaNinhBinh', 'bag50', 590_000, 60_000, ['north']],
  ['dapHongHa', 'bag50', 1_200_000, 100_000, ['mekong']],
  ['dapDinhVu', 'bag50', 850_000, 60_000, ['north']],
  ['potash', 'kg', 11_500, 0, ['mekong']],
  ['potashCaMau', 'bag50', 540_000, 80_000, ['mekong', 'highlands']],
  ['npk16168DauTrau', 'bag50', 710_000, 80_000, ['central', 'southEast']],
  ['npk202015BinhDien', 'bag50', 910_000, 40_000, ['mekong']],
  ['superphosphateLamThao', 'bag50', 260_000, 20_000, ['north']],
  ['sa', 'bag50', 340_000, 0, ['mekong'], 19],
  ['paddyDry', 'kg', 8_600, 400, ['north', 'central']],
  ['paddyIr50404', 'kg', 5_800, 200, ['mekong']],
  ['paddyOm5451', 'kg', 5_950, 100, ['mekong']],
  ['paddyOm18', 'kg', 6_100, 200, ['mekong']],
  ['paddyDaiThom8', 'kg', 6_150, 100, ['mekong']],
  ['coffeeRobusta', 'kg', 102_600, 0, UPLANDS],
  ['pepper', 'kg', 149_000, 2_000, ['highlands']],
  ['durianRi6', 'kg', 57_500, 5_000, ['mekong', 'highlands']],
  ['coconutDry', 'chuc', 135_000, 30_000, ['mekong'], 1],
  ['jackfruitThai', 'kg', 22_000, 0, ['mekong'], 12],
  ['cassavaFresh', 'kg', 2_500, 200, ['central'], 2],
  ['teaFresh', 'kg', 18_000, 4_000, ['north'], 1],
  ['rubberLatex', 'tsc', 415, 0, ['southEast']],
];
