import { clashesIn, isUnblendable, kindOf } from './blending';
import { closestShares } from './leastSquares';
import { isExact, NUTRIENTS, sum } from './mix';

import type { Input, Mix, Order } from './mix';

const isAlike = (a: Input, b: Input): boolean =>
  NUTRIENTS.every(nutrient => a[nutrient] === b[nutrient]);

/** The closest mix that uses only the inputs at these positions. */
function closestMix({ target, totalKg, inputs }: Order, allowed: number[]): Mix {
  // Two brands of one grade would be weighed out half and half, for nothing.
  const distinct = allowed.filter(
    at => allowed.find(other => isAlike(inputs[at], inputs[other])) === at,
  );
  const shares = closestShares(
    target,
    distinct.map(at => inputs[at]),
  );
  const portions = inputs.map(({ name, n, p, k }, at) => ({
    name,
    n,
    p,
    k,
    kg: totalKg * (shares[distinct.indexOf(at)] ?? 0),
  }));
  const rest = totalKg - sum(portions.map(({ kg }) => kg));
  return {
    target,
    totalKg,
    inputs: portions,
    fillerKg: rest > totalKg * 1e-9 ? rest : 0,
  };
}

/** Leaves out one side of each bad pair in turn, until an exact mix has none. */
function blendable(
  order: Order,
  allowed: number[],
  mix = closestMix(order, allowed),
): Mix | undefined {
  if (!isExact(mix)) {
    return undefined;
  }
  const clash = clashesIn(mix).find(isUnblendable);
  const without = (input: Input): Mix | undefined =>
    blendable(
      order,
      allowed.filter(at => kindOf(order.inputs[at]) !== kindOf(input)),
    );
  return clash ? (without(clash.pair[1]) ?? without(clash.pair[0])) : mix;
}

/** The mix nearest to the target that fits in the total mass, with every input's kg. */
export function solveMix(order: Order): Mix {
  const all = order.inputs.map((_input, at) => at);
  const closest = closestMix(order, all);
  return blendable(order, all, closest) ?? closest;
}
