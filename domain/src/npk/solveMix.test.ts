import fc from 'fast-check';

import {
  BUILT_IN_FERTILIZERS,
  clashesIn,
  COMMON_GRADES,
  gapsOf,
  isExact,
  isUnblendable,
  NUTRIENTS,
  reachedBy,
  solveMix,
  usedIn,
} from '.';
import cases from './cases.json';

const [urea, dap, mop, sa, superphosphate] = BUILT_IN_FERTILIZERS;
const solve = ([n, p, k], inputs) =>
  solveMix({ target: { n, p, k }, totalKg: 100, inputs });
const masses = mix => [...mix.inputs.map(({ kg }) => kg), mix.fillerKg];
const rounded = mix => masses(mix).map(kg => Number(kg.toFixed(2)));
const troubles = mix =>
  clashesIn(mix)
    .filter(isUnblendable)
    .map(({ trouble }) => trouble);
const distance = (a, b) =>
  Math.hypot(...NUTRIENTS.map(nutrient => a[nutrient] - b[nutrient]));

function expectSoundMasses(mix) {
  expect(Math.min(...masses(mix))).toBeGreaterThanOrEqual(0);
  expect(masses(mix).reduce((a, b) => a + b) / mix.totalKg).toBeCloseTo(1, 9);
}

test('16-16-8 from urea, DAP and MOP', () => {
  expect(rounded(solve([16, 16, 8], [urea, dap, mop]))).toEqual([
    21.17, 34.78, 13.33, 30.71,
  ]);
});

test('0-0-70 from MOP fills the bag and falls 10 points short', () => {
  const mix = solve([0, 0, 70], [mop]);
  expect([masses(mix), gapsOf(mix)]).toEqual([[100, 0], { n: 0, p: 0, k: -10 }]);
});

test('phosphate from DAP alone brings an excess of nitrogen', () => {
  expect(gapsOf(solve([0, 20, 0], [dap]))).toEqual({ n: 6.8, p: -2.7, k: 0 });
});

test('every one-tap grade can be mixed from urea, DAP and MOP', () => {
  expect(
    COMMON_GRADES.filter(({ n, p, k }) => !isExact(solve([n, p, k], [urea, dap, mop]))),
  ).toEqual([]);
});

test('agrees with SciPy on 200 cases, using four fertilizers at most', () => {
  expect(cases).toHaveLength(200);
  for (const { reached, ...order } of cases) {
    const mix = solveMix(order);
    expect(distance(reachedBy(mix), reached)).toBeLessThan(0.05);
    expect(usedIn(mix).length).toBeLessThanOrEqual(4);
    expectSoundMasses(mix);
  }
});

test('urea gives way to SA where it would meet superphosphate', () => {
  const mix = solve(
    [5, 10, 3],
    [urea, { ...urea, name: 'Đạm Cà Mau', n: 46.3 }, sa, superphosphate, mop],
  );
  expect([isExact(mix), usedIn(mix).map(({ name }) => name)]).toEqual([
    true,
    ['SA', 'superphosphate', 'MOP'],
  ]);
});

test('a bad pair stays, with its warning, when no exact mix can do without it', () => {
  const fused = { name: 'Lân nung chảy', n: 0, p: 16, k: 0 };
  expect(troubles(solve([12, 10, 3], [urea, sa, superphosphate, mop]))).toEqual([
    'turnsSticky',
  ]);
  expect(troubles(solve([5, 10, 0], [sa, fused]))).toEqual(['losesNitrogen']);
  expect(troubles(solve([5, 10, 0], [sa, fused, superphosphate]))).toEqual([]);
});

describe('for any inputs', () => {
  const percent = fc.oneof(
    fc.constant(0),
    fc.integer({ min: 0, max: 600 }).map(n => n / 10),
  );
  const grade = fc.record({ name: fc.constant('x'), n: percent, p: percent, k: percent });
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 500 });

  test('duplicates and all-zero inputs change nothing', () => {
    check(grade, fc.array(grade, { maxLength: 9 }), ({ n, p, k }, inputs) => {
      const padded = solve(
        [n, p, k],
        [...inputs, { name: 'sand', n: 0, p: 0, k: 0 }, ...inputs],
      );
      expectSoundMasses(padded);
      expect(
        distance(reachedBy(padded), reachedBy(solve([n, p, k], inputs))),
      ).toBeLessThan(0.01);
      expect(padded.inputs[inputs.length].kg).toBe(0);
    });
  });

  test('a grade that some blend of 20 inputs gives is reached', () => {
    const portion = fc.tuple(grade, fc.nat(5)).map(([input, kg]) => ({ ...input, kg }));
    check(fc.array(portion, { minLength: 20, maxLength: 20 }), inputs => {
      const mix = solveMix({
        target: reachedBy({ inputs, totalKg: 100 }),
        totalKg: 100,
        inputs,
      });
      expectSoundMasses(mix);
      expect(isExact(mix)).toBe(true);
    });
  });
});
