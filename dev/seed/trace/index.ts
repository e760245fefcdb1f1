import { CODE_ALPHABET } from '@duocmua/domain/codes';
import { DAY_MS, dayOf, dayStart, HOUR_MS, MINUTE_MS } from '@duocmua/domain/dates';
import { BATCH_CODE_LENGTH, declareEvent } from '@duocmua/domain/trace';

import { documentsOf } from '../../../functions/src/trace';
import { drawGoods } from '../market/pictures';

import { SAMPLES } from './samples';

import type { Sample } from './samples';
import type { SeedContext, Seeder } from '../context';
import type { Trace } from '@duocmua/domain/trace';

async function sampleTrace(
  { harvestDay, picture, steps, ...declared }: Sample,
  { people: { farmer }, random, now, photo }: SeedContext,
): Promise<Trace> {
  const evening = (day: number): number =>
    dayStart(dayOf(now)) + day * DAY_MS + 17 * HOUR_MS;
  const opened: Trace = {
    id: random.id(),
    producerName: farmer.displayName,
    harvestDate: dayOf(evening(harvestDay)),
    certifications: [],
    address: '',
    areaCode: '',
    officialCode: '',
    photoUrl: picture ? await photo(farmer.id, drawGoods(picture, random)) : null,
    createdAt: evening(steps[0][0]),
    eventCount: 0,
    events: [],
    corrections: [],
    ...declared,
  };
  return steps.reduce(
    (trace, [day, type, note, { id = random.id(), ...more } = {}], index) => {
      const time = evening(day) + (index + 1) * 23 * MINUTE_MS;
      const fields = { type, date: dayOf(time), note, pesticide: '', intervalDays: null };
      const changed = declareEvent(id, { ...fields, ...more })(trace, time);
      if (!changed.ok) {
        throw new Error(changed.fault);
      }
      return changed.value;
    },
    opened,
  );
}

export const seedTrace: Seeder = async context => {
  const { people, random, scale, setAll } = context;
  const copies = Array.from({ length: SAMPLES.length * (scale - 1) }, () => ({
    ...random.pick(SAMPLES),
    code: random.letters(CODE_ALPHABET, BATCH_CODE_LENGTH),
    picture: undefined,
  }));
  const documents = {};
  for (const sample of [...SAMPLES, ...copies]) {
    const trace = await sampleTrace(sample, context);
    // The samples themselves stay at the top of their producer's list.
    trace.createdAt -= SAMPLES.includes(sample) ? 0 : 365 * DAY_MS;
    Object.assign(documents, documentsOf(trace, people.farmer.id, []));
  }
  await setAll(documents);
};
