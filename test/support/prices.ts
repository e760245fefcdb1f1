import { dayOf, shiftDay } from '@duocmua/domain/dates';

import type { PriceRecord } from '@duocmua/domain/prices';

export const daysAgo = (age: number) => shiftDay(dayOf(Date.now()), -age);

/** Urea by the kg in the Mekong region, which the sample data leaves free. */
export function priceRecord(
  age: number,
  price: number,
  rest: Partial<PriceRecord> = {},
): PriceRecord {
  return {
    category: 'fertilizer',
    item: 'urea',
    unit: 'kg',
    regionCode: 'mekong',
    price,
    low: null,
    high: null,
    recordedOn: daysAgo(age),
    source: 'Đại lý Ô Môn',
    ...rest,
  };
}

/** As a spreadsheet copies them. */
export function priceTable(records: PriceRecord[]): string {
  const rows = records.map(
    ({ category, item, unit, regionCode, price, recordedOn, source }) =>
      [category, item, unit, regionCode, price, recordedOn, source].join('\t'),
  );
  return ['Loại\tMặt hàng\tĐơn vị\tVùng\tGiá\tNgày\tNguồn', ...rows].join('\n');
}
