import { HOUR_MS } from '@duocmua/domain/dates';

import { findingOf } from '../../functions/src/diagnosis/finding';

import { drawLeaf } from './experts/leaf';

import type { Seeder } from './context';
import type { LeafShape } from './experts/leaf';
import type { Classification } from '../../functions/src/diagnosis/classifier';
import type { CropId } from '@duocmua/domain/crops';

// The pictures are drawings and the confidences are made up: the model never saw them.
const SAMPLES: { crop: CropId; leaf: LeafShape; seen: Partial<Classification> }[] = [
  {
    crop: 'rice',
    leaf: 'blade',
    seen: {
      ranked: [
        { label: 'blast', confidence: 0.87 },
        { label: 'brown-spot', confidence: 0.09 },
      ],
    },
  },
  { crop: 'chili', leaf: 'broad', seen: {} },
  { crop: 'mango', leaf: 'broad', seen: { reason: 'cropNotCovered' } },
];

export const seedDiagnosis: Seeder = async ({
  people,
  random,
  now,
  scale,
  photo,
  setAll,
}) => {
  const userId = people.farmer.id;
  const documents: Record<string, object> = {};
  for (let place = 0; place < SAMPLES.length * scale; place += 1) {
    const { crop, leaf, seen } = SAMPLES[place % SAMPLES.length];
    documents[`diagnoses/${random.id()}`] = {
      ...findingOf({ outcome: 'problem', reason: null, ranked: [], ...seen }, crop),
      userId,
      crop,
      photoHash: '',
      photoUrl: await photo(userId, drawLeaf(leaf, random)),
      handOff: null,
      createdAt: new Date(now - (31 + 100 * place) * HOUR_MS),
      discardAt: null,
    };
  }
  await setAll(documents);
};
