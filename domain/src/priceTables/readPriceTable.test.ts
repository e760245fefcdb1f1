import { dayOf } from '../dates';
import { readFault } from '../faults';

import { readPriceTable } from '.';

const TODAY = '2027-01-08';
const HEADER = 'category,item,unit,region,price,date,source';
const CELLS = {
  category: 'fertilizer',
  item: 'urea',
  unit: 'kg',
  region: 'mekong',
  price: '10500',
  date: TODAY,
  source: 'Ô Môn',
};
const UREA = {
  category: 'fertilizer',
  item: 'urea',
  unit: 'kg',
  regionCode: 'mekong',
  price: 10500,
  low: null,
  high: null,
  recordedOn: TODAY,
  source: 'Ô Môn',
};

const line = (cells = {}) => Object.values({ ...CELLS, ...cells }).join(',');
const table = (...rows) => [HEADER, ...rows.map(line)].join('\n');
const recordsOf = (text, published?) => readPriceTable(text, TODAY, published).records;
const faultsOf = (text, published?) =>
  readPriceTable(text, TODAY, published).faults.map(({ row, column, fault }) =>
    [row, column, readFault(fault).key.split('.').pop()].filter(Boolean).join(' '),
  );

test.each([
  [
    'Vietnamese headings',
    'STT;Nhóm;Tên hàng;ĐVT;Khu vực;Đơn giá (VNĐ);Ngày;Nguồn\n1;Phân bón;Urê;đồng/ký;ĐBSCL;10.500;8/1/2027;Ô Môn',
  ],
  [
    'the stored field names',
    `category,item,unit,regionCode,price_vnd,recordedOn,source\n${line()}`,
  ],
  ['a title with every delimiter', `Bảng giá; ngày 8/1, tại\tÔ Môn\n\n${table({})}`],
  ['a separator line', `sep=,\r\n${table({})}\r`],
  ['headings twice, and the row twice', `${table({})}\n${table({})}`],
  ['the unit in the heading', table({}).replace('price', 'Giá (đ/kg)')],
  ['the unit after the price', table({ price: '10.500đ/kg' })],
  [
    'unseen characters',
    table({ item: 'U\u200brê', price: '10\u00a0500', source: 'Ô  Môn\0' }),
  ],
  ['full-width characters', table({ unit: 'ｋｇ', price: '１０５００' })],
])('reads a table with %s', (_, text) => {
  expect(readPriceTable(text, TODAY)).toEqual({ records: [UREA], faults: [] });
});

test.each(['Urê', 'Ure', 'urea', 'UREA', 'phân urê', 'Đạm ure', 'Urê'.normalize('NFD')])(
  '%p is urea',
  item => {
    expect(recordsOf(table({ item }))).toEqual([UREA]);
  },
);

test('a range gives its ends and their midpoint', () => {
  expect(recordsOf(table({ price: '5.900 - 6.000' }))).toEqual([
    { ...UREA, price: 5950, low: 5900, high: 6000 },
  ]);
});

test.each(['bao 50kg', 'Bao (50 kg)', 'đồng/bao 50 ký', '50 kg bag', '50kg/bao'])(
  '%p is a 50 kg bag',
  unit => {
    expect(recordsOf(table({ unit, price: '610.000đ/bao' }))).toEqual([
      { ...UREA, unit: 'bag50', price: 610000 },
    ]);
  },
);

test('at 06:30 in Vietnam a price may bear that day, though UTC is still in the day before', () => {
  const today = dayOf(Date.parse('2027-01-07T23:30:00Z'));
  expect(readPriceTable(table({ date: '8/1/2027' }), today).records).toEqual([UREA]);
});

test.each([
  [{ price: '10.5' }, '2 price wholeDong'],
  [{ price: '10' }, '2 price priceBounds'],
  [{ price: '1.200k' }, '2 price ambiguousNumber'],
  [{ price: 'thỏa thuận' }, '2 price notMoney'],
  [{ price: '7.600 7.700' }, '2 price notMoney'],
  [{ price: '610 - 650.000' }, '2 price wideRange'],
  [{ price: '610.000đ/bao' }, '2 price otherUnit'],
  [{ price: '10,500' }, '2 extraCells'],
  [{ price: '' }, '2 price required'],
  [{ unit: 'bao' }, '2 unit bagWeight'],
  [{ unit: 'nghìn đồng/kg' }, '2 unit unknownUnit'],
  [{ region: 'Miền Nam' }, '2 region unknownRegion'],
  [{ category: 'thuốc' }, '2 category unknownCategory'],
  [{ category: 'produce' }, '2 item otherCategory'],
  [{ item: '#N/A' }, '2 item notAnItem'],
  [{ date: '1/8/2027' }, '2 date futureDay'],
  [{ date: '12/25/2026' }, '2 date notADate'],
  [{ date: '8/1' }, '2 date notADate'],
  [{ date: '8/1/1027' }, '2 date ancientDay'],
  [{ source: 'x'.repeat(121) }, '2 source tooLong'],
  [{ source: '"Ô Môn' }, '2 brokenQuote'],
])('refuses %j as %p', (cells, expected) => {
  expect(faultsOf(table(cells))).toEqual([expected]);
});

test.each([
  ['', 'noRows'],
  [HEADER, 'noRows'],
  [line(), 'noHeader'],
  [table({}).replace(',source', ',note'), '1 source missingColumn'],
  [table({}).replace('source', 'source,Giá bán'), '1 price repeatedColumn'],
  [table({ price: '610' }).replace('price', 'Giá (nghìn đồng)'), '1 price priceHeading'],
  [`${table({})}\nTổng,,,,10500`, '3 notARow'],
  [table({}, { item: 'Urê', price: '10600' }), '3 repeatedRow'],
  [
    'category,item,unit,region,date,source,price,note\nfertilizer,urea,bag50,mekong,8/1/2027,x,610,000',
    '2 splitPrice',
  ],
])('refuses the table %j as %p', (text, expected) => {
  expect(faultsOf(text)).toEqual([expected]);
});

test('names every fault by its row in the sheet, and gives no records', () => {
  const text = `Bảng giá\n\n${table({ price: 'x', date: 'y' }, {})}\n\n${line({ category: 'produce' })}`;
  expect(faultsOf(text)).toEqual([
    '4 price notMoney',
    '4 date notADate',
    '7 item otherCategory',
  ]);
  expect(recordsOf(text)).toEqual([]);
});

describe('items that are not in the catalogue', () => {
  const produce = (item, region = 'mekong') => ({ category: 'produce', item, region });
  const itemsOf = (text, published?) =>
    recordsOf(text, published).map(({ item }) => item);

  test('take one spelling, the one with marks', () => {
    const text = table(produce('khoai lang tim'), produce('Khoai lang tím', 'north'));
    expect(itemsOf(text)).toEqual(['Khoai lang tím', 'Khoai lang tím']);
    expect(itemsOf(table(produce('MAN HOÀ AN')), [produce('Mận Hòa An')])).toEqual([
      'Mận Hòa An',
    ]);
  });

  test('stay apart when their marks differ', () => {
    const published = [produce('Dưa'), produce('Dừa')];
    expect(itemsOf(table(produce('dừa'), produce('Dứa')), published)).toEqual([
      'Dừa',
      'Dứa',
    ]);
    expect(faultsOf(table(produce('dua')), published)).toEqual(['2 item ambiguousItem']);
  });
});

test('reads 5,000 rows, and refuses one more without reading any', () => {
  const rows = Array.from({ length: 5000 }, (_, at) => ({ item: `Phân số ${at}` }));
  expect(recordsOf(table(...rows))).toHaveLength(5000);
  expect(faultsOf(table(...rows, { price: 'x' }))).toEqual(['tooManyRows']);
});
