import { createHash } from 'node:crypto';

export type Random = {
  /** From 0 up to, but not including, 1. */
  next(): number;
  /** A whole number, with both ends included. */
  between(min: number, max: number): number;
  pick<T>(items: ArrayLike<T>): T;
  /** Text of this length, such as a code. */
  letters(alphabet: string, length: number): string;
  /** A document id. */
  id(): string;
};

/** The same name always gives the same draws. */
export function createRandom(name: string): Random {
  let draws = 0;
  const next = (): number =>
    createHash('sha1').update(`${name}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between: Random['between'] = (min, max) =>
    min + Math.floor(next() * (max - min + 1));
  const pick: Random['pick'] = items => items[between(0, items.length - 1)];
  const letters: Random['letters'] = (alphabet, length) =>
    Array.from({ length }, () => pick(alphabet)).join('');
  return { next, between, pick, letters, id: () => letters('0123456789abcdef', 24) };
}
