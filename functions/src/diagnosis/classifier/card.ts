import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

const cropCardSchema = z.object({
  /** Each label's place in the network's output. */
  labels: z.record(z.string(), z.int().nonnegative()),
  /** The photo is shown to the network once for each: at this shorter side, perhaps mirrored. */
  views: z.array(z.object({ side: z.int().positive(), mirror: z.boolean() })).min(1),
  temperature: z.number().positive(),
  /** The least confidence at which each label is given as the answer. */
  thresholds: z.record(z.string(), z.number()),
});

const cardSchema = z.object({
  crops: z.record(z.string(), cropCardSchema),
  /** The place in the network's output of the class for things that aren't plants. */
  notAPlant: z.int().nonnegative(),
});

export type ModelCard = z.infer<typeof cardSchema>;
export type CropCard = z.infer<typeof cropCardSchema>;
export type View = CropCard['views'][number];

export async function readCard(modelDir: string): Promise<ModelCard> {
  return cardSchema.parse(
    JSON.parse(await readFile(join(modelDir, 'card.json'), 'utf8')),
  );
}
