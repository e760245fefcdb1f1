import { readFault } from '../faults';
import { excerpt, foldText } from '../text';

import {
  decimalField,
  idField,
  moneyField,
  optionalField,
  placeField,
  textField,
} from '.';

const faultOf = (schema, input) =>
  readFault(schema.safeParse(input).error.issues[0].message);

test('decomposed text is measured and stored composed', () => {
  const title = textField({ min: 5, max: 150 });
  expect(faultOf(title, 'Bệnh'.normalize('NFD'))).toEqual({
    key: 'validation.tooShort',
    values: { min: 5 },
  });
  expect(title.parse('\u00a0Bệnh lúa '.normalize('NFD'))).toBe('Bệnh lúa');
});

test('numbers are read, then held to their bounds', () => {
  const bounds = { min: 1, max: 20000 };
  expect(moneyField(bounds).parse('10.500')).toBe(10500);
  expect(faultOf(moneyField(bounds), '10.5').key).toBe('validation.wholeDong');
  expect(faultOf(decimalField(bounds), '0,5')).toEqual({
    key: 'validation.outOfRange',
    values: bounds,
  });
  expect(
    [' ', '2,5'].map(typed => optionalField(decimalField(bounds)).parse(typed)),
  ).toEqual([null, 2.5]);
});

test('a province that straddles two regions needs its part', () => {
  expect(faultOf(placeField, { province: '80', formerProvince: null }).key).toBe(
    'validation.choosePart',
  );
  expect(faultOf(placeField, null).key).toBe('validation.chooseProvince');
  expect(placeField.safeParse({ province: '92', formerProvince: null }).success).toBe(
    true,
  );
});

test.each(['a/b', '..', '__name__', ''])('%p is no document id', id => {
  expect(idField.safeParse(id).success).toBe(false);
});

test('folding drops marks, case and both forms of đ', () => {
  expect(foldText(' Đậu  đỏ Ðắk Lắk')).toBe('dau do dak lak');
});

test('an excerpt never cuts an emoji in two', () => {
  expect(excerpt('lúa🌾🌾', 5)).toBe('lúa…');
});
