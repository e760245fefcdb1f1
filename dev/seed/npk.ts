import { DAY_MS } from '@duocmua/domain/dates';
import {
  BUILT_IN_FERTILIZERS,
  COMMON_GRADES,
  solveMix,
  toStored,
} from '@duocmua/domain/npk';

import type { Seeder } from './context';

export const seedNpk: Seeder = ({ people, random, now, scale, setAll }) => {
  const mixes = Array.from({ length: 3 * scale }, (_, index) => {
    const mix = solveMix({
      target: COMMON_GRADES[index % COMMON_GRADES.length],
      totalKg: random.pick([100, 250, 500, 1000]),
      inputs: BUILT_IN_FERTILIZERS,
    });
    const createdAt = new Date(now - (index * 9 + 2) * DAY_MS);
    return [
      `mixes/${random.id()}`,
      { ...toStored(mix), userId: people.farmer.id, createdAt },
    ];
  });
  return setAll(Object.fromEntries(mixes));
};
