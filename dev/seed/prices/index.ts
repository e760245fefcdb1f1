import { dayOf, shiftDay } from '@duocmua/domain/dates';
import { CATALOGUE, PRICE_LIMITS, quoteOf } from '@duocmua/domain/prices';

import { publishRecords } from '../../../functions/src/prices';

import { LEVELS } from './levels';

import type { SeedContext, Seeder } from '../context';
import type { Level } from './levels';
import type { PricePoint } from '@duocmua/domain/prices';

const SOURCE = 'Giá mẫu';
const MOST_STEPS_A_MOVE = 3;

/** A price that wanders back through 90 days, in round steps and at uneven intervals. */
function wander(
  { random, now, scale }: SeedContext,
  [, , level, spread, , age = 0]: Level,
): PricePoint[] {
  const step = 5 * 10 ** (Math.floor(Math.log10(level / 2)) - 2);
  const points: PricePoint[] = [];
  let price = level;
  for (let back = 0; back < PRICE_LIMITS.historyDays;) {
    const recordedOn = shiftDay(dayOf(now), -age - back);
    points.push({
      ...quoteOf(price - spread / 2, price + spread / 2),
      recordedOn,
      source: SOURCE,
    });
    price += step * random.between(-MOST_STEPS_A_MOVE, MOST_STEPS_A_MOVE);
    back += Math.ceil((back < 4 ? random.between(1, 3) : random.between(6, 12)) / scale);
  }
  return points;
}

export const seedPrices: Seeder = async context => {
  const records = CATALOGUE.flatMap(({ category, item }) =>
    LEVELS.filter(([id]) => id === item).flatMap(level => {
      const [, unit, , , regions] = level;
      return regions.flatMap(regionCode =>
        wander(context, level).map(point => ({
          category,
          item,
          unit,
          regionCode,
          ...point,
        })),
      );
    }),
  );
  const { unconfirmed } = await publishRecords(context, { records, confirmed: [] });
  if (unconfirmed.length > 0) {
    throw new Error(`The sample prices were held back by ${unconfirmed[0].id}`);
  }
};
