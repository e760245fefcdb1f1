import sharp from 'sharp';

import { readUpload, storePhoto } from '../../functions/src/photos';

import { createRandom } from './random';

import type { People } from './people';
import type { Random } from './random';
import type { Services } from '../../functions/src/core';

/** Holds the server's services too, so a seeder can call the functions' own code. */
export type SeedContext = Services & {
  now: number;
  random: Random;
  /** Multiplies how many documents a seeder makes. It is 1, except in a benchmark. */
  scale: number;
  people: People;
  /** Stores a drawing as a new photo of this person's, and answers its address. */
  photo(ownerId: string, svg: string): Promise<string>;
  /** Writes any number of documents, given by path. */
  setAll(documents: Record<string, object>): Promise<void>;
};

/** Triggers are off, so a seeder also writes the counters and copies that they would. */
export type Seeder = (context: SeedContext) => Promise<void>;

const BATCH_SIZE = 500;

/** Each seeder draws from its own source, so changing one leaves the others' data as it was. */
export function seedContext(
  name: string,
  services: Services,
  shared: Pick<SeedContext, 'scale' | 'people'>,
): SeedContext {
  const { db, clock } = services;
  let photos = 0;
  return {
    ...services,
    ...shared,
    now: clock.now(),
    random: createRandom(name),
    async photo(ownerId, svg): Promise<string> {
      const id = `${name}-${photos++}`;
      const jpeg = await sharp(Buffer.from(svg))
        .flatten({ background: 'white' })
        .jpeg({ quality: 95 })
        .toBuffer();
      return storePhoto(services, ownerId, id, await readUpload(jpeg.toString('base64')));
    },
    async setAll(documents): Promise<void> {
      const waiting = Object.entries(documents);
      while (waiting.length > 0) {
        const batch = db.batch();
        waiting
          .splice(0, BATCH_SIZE)
          .forEach(([path, data]) => batch.set(db.doc(path), data));
        await batch.commit();
      }
    },
  };
}
