import { accepted, refused } from '../faults';
import { compactText } from '../text';

import type { Parsed } from '../faults';
import type { RegionCode } from '../places';
import type { PriceCategory } from '../prices';
import type { Column } from './types';

/** Finds an id by itself or by any of its names, whatever the case, marks and spacing. */
function finder<Id extends string>(
  names: Record<Id, string>,
): (typed: string) => Id | undefined {
  const ids = new Map(
    Object.entries<string>(names).flatMap(([id, list]) =>
      [id, ...list.split(',')].map(name => [compactText(name), id as Id]),
    ),
  );
  return typed => ids.get(compactText(typed));
}

export const findColumn = finder<Column>({
  category: 'loại, loại hàng, phân loại, nhóm, nhóm hàng, danh mục, type, group',
  item: 'mặt hàng, tên mặt hàng, tên hàng, hàng hóa, tên, sản phẩm, tên sản phẩm, item name, product, name, commodity',
  unit: 'đơn vị, đơn vị tính, đvt',
  region: 'vùng, miền, vùng miền, khu vực, region code, area',
  price: 'giá, đơn giá, giá bán, giá mua, mức giá, giá tiền, unit price',
  date: 'ngày, ngày tháng, ngày ghi nhận, ngày cập nhật, thời gian, day, recorded on',
  source: 'nguồn, nguồn tin, nguồn giá',
});

const findCategory = finder<PriceCategory>({
  fertilizer: 'phân bón, phân, fertiliser, fertilizers, fertilisers',
  produce: 'nông sản, farm produce',
});

const findRegion = finder<RegionCode>({
  north: 'miền Bắc, Bắc, Bắc Bộ, phía Bắc, northern',
  central: 'miền Trung, Trung, Trung Bộ',
  highlands: 'Tây Nguyên, central highlands',
  southEast: 'Đông Nam Bộ, miền Đông, miền Đông Nam Bộ, ĐNB',
  mekong:
    'miền Tây, miền Tây (ĐBSCL), ĐBSCL, Đồng bằng sông Cửu Long, ĐB sông Cửu Long, Tây Nam Bộ, miền Tây Nam Bộ, Mekong Delta',
});

export function parseCategory(text: string): Parsed<PriceCategory> {
  const category = findCategory(text);
  return category
    ? accepted(category)
    : refused('prices.fault.unknownCategory', { text });
}

export function parseRegion(text: string): Parsed<RegionCode> {
  const region = findRegion(text);
  return region ? accepted(region) : refused('prices.fault.unknownRegion', { text });
}
