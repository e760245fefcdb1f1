import { solveQP } from 'quadprog';

import { sum } from './mix';

import type { Grade } from './mix';

// Makes the matrix positive definite, which the solver needs.
const RIDGE = 1e-6;
// Of equally close mixes this picks the lightest, which also takes the fewest fertilizers.
const MASS_COST = 1e-4;
// Below a gram in 100 kg, a share is the solver's rounding.
const TRACE = 1e-5;

const dot = (a: Grade, b: Grade): number => a.n * b.n + a.p * b.p + a.k * b.k;

const fromOne = <T>(items: T[]): T[] => [items[0], ...items];

/** The share of the total mass that each grade takes: none negative, and 1 at most in all. */
export function closestShares(target: Grade, grades: Grade[]): number[] {
  if (grades.length === 0) {
    return [];
  }
  const { solution, message } = solveQP(
    fromOne(
      grades.map((a, row) =>
        fromOne(grades.map((b, column) => dot(a, b) + (row === column ? RIDGE : 0))),
      ),
    ),
    fromOne(grades.map(grade => dot(grade, target) - MASS_COST)),
    fromOne(
      grades.map((_a, row) =>
        fromOne([-1, ...grades.map((_b, column) => Number(row === column))]),
      ),
    ),
    fromOne([-1, ...grades.map(() => 0)]),
  );
  if (message) {
    throw new Error(message);
  }
  const shares = solution.slice(1).map(share => (share < TRACE ? 0 : share));
  const total = sum(shares);
  return total > 1 - TRACE ? shares.map(share => share / total) : shares;
}
