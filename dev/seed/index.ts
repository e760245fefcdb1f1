import { connectAdmin } from '../admin';
import { devServices } from '../functions/services';
import { pauseTriggers, reloadFunctions } from '../run/hub';

import { seedContext } from './context';
import { seedPeople } from './people';
import { SEEDERS } from './seeders';

import type { Layout } from '../run/layout';

/** Each `seed` draws other ids, authors, amounts and pictures. The people stay the same. */
export async function loadSampleData(
  { ports, dataDir }: Layout,
  scale: number,
  seed: number = 0,
): Promise<void> {
  const admin = connectAdmin(ports);
  const now = Date.now();
  const services = devServices({ ports, dataDir, clock: { now: () => now } });
  await pauseTriggers(ports);
  try {
    const people = await seedPeople(services);
    for (const [name, seeder] of Object.entries(SEEDERS)) {
      await seeder(
        seedContext(seed ? `${name}-${seed}` : name, services, { scale, people }),
      );
    }
  } finally {
    await admin.close();
    await reloadFunctions(ports);
  }
}
