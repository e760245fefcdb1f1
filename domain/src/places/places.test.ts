import {
  findPlace,
  FORMER_PROVINCES,
  PROVINCE_CODES,
  provinceName,
  searchPlaces,
  straddlesRegions,
} from '.';

test('each of the 63 former names leads to one of the 34 provinces', () => {
  expect([PROVINCE_CODES.length, FORMER_PROVINCES.length]).toEqual([34, 63]);
  for (const former of FORMER_PROVINCES) {
    expect(searchPlaces(former.name).map(place => place.province)).toContain(
      former.province,
    );
  }
});

test.each([
  ['can tho', 'Cần Thơ'],
  ['TP. Cần Thơ', 'Cần Thơ'],
  ['daklak', 'Đắk Lắk'],
  ['Khánh Hoà', 'Khánh Hòa'],
  ['tỉnh Sóc Trăng', 'Sóc Trăng'],
  ['Long An cũ', 'Long An'],
  ['sai gon', 'Hồ Chí Minh'],
])('%p finds %p alone', (typed, name) => {
  expect(searchPlaces(typed).map(place => place.name)).toEqual([name]);
});

test('a former name sets the price region', () => {
  expect(findPlace({ province: '80', formerProvince: 'long-an' }).regionCode).toBe(
    'mekong',
  );
  expect(findPlace({ province: '80', formerProvince: 'tay-ninh' }).regionCode).toBe(
    'southEast',
  );
  expect(findPlace({ province: '92', formerProvince: 'long-an' })).toBeUndefined();
});

test('five provinces straddle two regions', () => {
  expect(PROVINCE_CODES.filter(straddlesRegions).map(provinceName)).toEqual([
    'Quảng Ngãi',
    'Gia Lai',
    'Đắk Lắk',
    'Lâm Đồng',
    'Tây Ninh',
  ]);
});
