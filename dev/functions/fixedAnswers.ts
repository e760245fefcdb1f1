import { loadSharp } from '../../functions/src/photos';

import type {
  Classification,
  Classifier,
} from '../../functions/src/diagnosis/classifier';

export type PhotoSize = { width: number; height: number };

// The app encodes each photo afresh, so only its size survives to tell it from the others.
const FIRST: PhotoSize = { width: 801, height: 599 };

const answers: Classification[] = [];

/** Sets the answer for photos of one size, which no other caller is given. */
export function fixAnswer(answer: Classification): PhotoSize {
  answers.push(answer);
  return { ...FIRST, width: FIRST.width + answers.length - 1 };
}

/** The real model, but for the photos whose answer a test has fixed. */
export function withFixedAnswers(model: Classifier): Classifier {
  return {
    async classify(photo, crop): Promise<Classification> {
      const { width, height } = await loadSharp()(photo).metadata();
      const fixed = height === FIRST.height ? answers[width - FIRST.width] : undefined;
      return fixed ?? model.classify(photo, crop);
    },
  };
}
