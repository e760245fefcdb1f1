import {
  BUILT_IN_FERTILIZERS,
  costOf,
  inBags,
  kgDecimals,
  mixSchema,
  previewSchema,
} from '.';

const entry = (n, p, k, totalKg = '100') => ({
  grade: { n, p, k },
  totalKg,
  chosen: ['MOP'],
});
const faults = typed =>
  mixSchema.safeParse(typed).error?.issues.map(({ message }) => message.split(' ')[0]);

test('a decimal comma is read, and a blank nutrient is none', () => {
  expect(mixSchema.parse(entry('', '7,5', '8', '12,5'))).toMatchObject({
    grade: { n: 0, p: 7.5, k: 8 },
    totalKg: 12.5,
  });
});

test("a target above 60 can't be saved, yet gets an answer", () => {
  expect(faults(entry('0', '0', '70'))).toEqual(['validation.outOfRange']);
  expect(previewSchema.parse(entry('0', '0', '70')).grade.k).toBe(70);
});

test.each([
  [entry('40', '40', '21'), ['npk.fault.overHundred']],
  [entry('33,7', '33,1', '33,2'), undefined],
  [entry('', '0', ''), ['npk.fault.noNutrient']],
  [entry('x', '1', '1'), ['validation.notANumber']],
  [entry('1', '1', '1', '1,250'), ['validation.ambiguousNumber']],
  [entry('1', '1', '1', '100001'), ['validation.outOfRange']],
])('%j has the faults %j', (typed, expected) => {
  expect(faults(typed)).toEqual(expected);
});

test('amounts are given in bags as they are shown in kg', () => {
  expect([1, 50, 100, 100_000].map(kgDecimals)).toEqual([3, 2, 1, 1]);
  expect(inBags(211.72, 50, 1)).toEqual({ bags: 4, looseKg: 11.7 });
  expect(inBags(49.99, 50, 1)).toEqual({ bags: 1, looseKg: 0 });
});

test('a mix has a cost only when all that it uses has a price', () => {
  const [urea, dap, mop] = BUILT_IN_FERTILIZERS;
  const mix = {
    inputs: [
      { ...urea, kg: 25 },
      { ...dap, kg: 10 },
      { ...mop, kg: 0 },
    ],
  };
  const priced = { ...urea, bagPrice: 600_000 };
  expect(costOf(mix, [priced, dap, mop])).toBeNull();
  expect(costOf(mix, [priced, { ...dap, bagKg: 25, bagPrice: 500_000 }, mop])).toBe(
    500_000,
  );
});
