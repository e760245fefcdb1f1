import fc from 'fast-check';
import Papa from 'papaparse';

import { formatDay, shiftDay } from '../dates';
import { formatNumber } from '../numbers';
import { REGION_CODES, regionName } from '../places';
import {
  CATALOGUE,
  itemName,
  quoteOf,
  reviewPricesSchema,
  seriesIdOf,
  unitName,
} from '../prices';
import { foldText } from '../text';

import { readPriceTable } from '.';

const TODAY = '2027-01-08';
const HEADINGS = {
  vi: ['Loại', 'Mặt hàng', 'Đơn vị', 'Vùng', 'Giá', 'Ngày', 'Nguồn'],
  en: ['Category', 'Item', 'Unit', 'Region', 'Price', 'Date', 'Source'],
};
const CATEGORIES = { fertilizer: 'Phân bón', produce: 'Nông sản' };

const anyRecord = fc
  .record({
    listed: fc.constantFrom(...CATALOGUE),
    unit: fc.constantFrom(
      'kg',
      'bag50',
      'bag25',
      'yen',
      'quintal',
      'tonne',
      'chuc',
      'gia',
      'fruit',
      'bunch',
      'litre',
      'tsc',
    ),
    regionCode: fc.constantFrom(...REGION_CODES),
    hundreds: fc.integer({ min: 5, max: 200_000 }),
    spread: fc.constantFrom(0, 100, 2000),
    age: fc.nat(800),
    source: fc.constantFrom('Ô Môn', 'Chợ "Lớn", quận 5; sạp 12', '=1+1'),
  })
  .map(({ listed: { category, item }, hundreds, spread, age, ...rest }) => ({
    category,
    item,
    ...rest,
    ...quoteOf(hundreds * 100, hundreds * 100 + spread),
    recordedOn: shiftDay(TODAY, -age),
  }));
const anyRecords = fc.uniqueArray(anyRecord, { minLength: 1, selector: seriesIdOf });

const anyStyle = fc.record({
  language: fc.constantFrom('vi', 'en'),
  delimiter: fc.constantFrom('\t', ',', ';'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  quotes: fc.boolean(),
  start: fc.constantFrom('', '\ufeff', '\n\n', '\ufeffBẢNG GIÁ, tuần 2; tháng 1\n'),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
  spell: fc.constantFrom(
    String,
    foldText,
    text => text.toUpperCase(),
    text => ` ${text.normalize('NFD')} `,
  ),
  money: fc.constantFrom(
    String,
    n => formatNumber(n, 'en'),
    n => `${formatNumber(n, 'vi')}đ`,
    n => `${n / 1000}k`,
  ),
  dash: fc.constantFrom('-', ' - ', ' – ', ' đến '),
  date: fc.constantFrom(String, formatDay, day =>
    formatDay(day).replace(/\b0/g, '').replaceAll('/', '-'),
  ),
});

function written(
  records,
  { language, order, spell, money, dash, date, start, ...format },
) {
  const rows = records.map(record => [
    ...[
      language === 'vi' ? CATEGORIES[record.category] : record.category,
      itemName(record.item, language),
      unitName(record.unit, language),
      regionName(record.regionCode, language),
      record.low ? money(record.low) + dash + money(record.high) : money(record.price),
      date(record.recordedOn),
    ].map(cell => spell(cell)),
    record.source,
  ]);
  const sheet = [HEADINGS[language].map(cell => spell(cell)), ...rows];
  return (
    start +
    Papa.unparse(
      sheet.map(row => order.map(at => row[at])),
      format,
    )
  );
}

test('however a table is saved, it gives the same records', () => {
  fc.assert(
    fc.property(anyRecords, anyStyle, (records, style) => {
      expect(readPriceTable(written(records, style), TODAY)).toEqual({
        records,
        faults: [],
      });
    }),
    { seed: 3, numRuns: 400 },
  );
});

test('a damaged table gives faults, or records that the server takes as they are', () => {
  const damage = fc.record({
    at: fc.nat(),
    cut: fc.nat(4),
    put: fc.string({ unit: 'binary', maxLength: 2 }),
  });
  fc.assert(
    fc.property(anyRecords, anyStyle, damage, (sent, style, { at, cut, put }) => {
      const whole = written(sent, style);
      const text =
        whole.slice(0, at % whole.length) + put + whole.slice((at % whole.length) + cut);
      const { records, faults } = readPriceTable(text, TODAY);
      const taken = reviewPricesSchema.safeParse({ records }).data?.records ?? [];
      expect(taken).toEqual(records);
      expect(records.length > 0).toBe(faults.length === 0);
    }),
    { seed: 4, numRuns: 400 },
  );
});
