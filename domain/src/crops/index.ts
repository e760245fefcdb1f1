import type { Language, Translated } from '../text';

const CROP_NAMES = {
  rice: { vi: 'Lúa', en: 'Rice' },
  coffee: { vi: 'Cà phê', en: 'Coffee' },
  durian: { vi: 'Sầu riêng', en: 'Durian' },
  pepper: { vi: 'Hồ tiêu', en: 'Black pepper' },
  mango: { vi: 'Xoài', en: 'Mango' },
  citrus: { vi: 'Cam, bưởi', en: 'Citrus' },
  coconut: { vi: 'Dừa', en: 'Coconut' },
  dragonFruit: { vi: 'Thanh long', en: 'Dragon fruit' },
  jackfruit: { vi: 'Mít', en: 'Jackfruit' },
  banana: { vi: 'Chuối', en: 'Banana' },
  maize: { vi: 'Ngô (bắp)', en: 'Maize' },
  cassava: { vi: 'Sắn (khoai mì)', en: 'Cassava' },
  cashew: { vi: 'Điều', en: 'Cashew' },
  rubber: { vi: 'Cao su', en: 'Rubber' },
  tea: { vi: 'Chè', en: 'Tea' },
  chili: { vi: 'Ớt', en: 'Chili' },
  tomato: { vi: 'Cà chua', en: 'Tomato' },
  bean: { vi: 'Đậu', en: 'Beans' },
  vegetables: { vi: 'Rau màu', en: 'Vegetables' },
  other: { vi: 'Cây khác', en: 'Other crops' },
} as const satisfies Record<string, Translated>;

export type CropId = keyof typeof CROP_NAMES;

export const CROP_IDS = Object.keys(CROP_NAMES) as CropId[];

export function cropName(crop: CropId, language: Language): string {
  // A later release may post about a crop that this one doesn't know.
  return (CROP_NAMES[crop] ?? CROP_NAMES.other)[language];
}
