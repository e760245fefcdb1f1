import type { FieldValues } from 'react-hook-form';

export function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

function has(list: unknown, item: unknown): boolean {
  return Array.isArray(list) && list.some(each => isSame(each, item));
}

function rebasedField(typed: unknown, base: unknown, current: unknown): unknown {
  if (isSame(typed, base)) {
    return current;
  }
  // A photo that the record has let go is no longer in the bucket.
  return Array.isArray(typed)
    ? typed.filter(item => has(current, item) || !has(base, item))
    : typed;
}

/** The record as it is now, with the changes that were typed over an earlier `base` of it. */
export function rebased<Values extends FieldValues>(
  typed: Values,
  base: Values,
  current: Values,
): Values {
  return Object.fromEntries(
    Object.keys(current).map(field => [
      field,
      rebasedField(typed[field], base[field], current[field]),
    ]),
  ) as Values;
}
