import { DAY_MS } from '../dates';

import type { CropId } from '../crops';
import type { Pest } from '../pests';

export const DIAGNOSIS_LIMITS = {
  results: 3,
  /** Below this, the best match is never shown. */
  leastConfidence: 0.3,
  unsavedMs: DAY_MS,
} as const;

/** Why the answer is "Not sure". */
export type Doubt =
  | 'lowConfidence'
  | 'looksHealthy'
  | 'notAPlant'
  | 'otherCrop'
  | 'tooDark'
  | 'blurred'
  | 'cropNotCovered';

/** It carries its texts, so an older app can show what only a newer model knows. */
export type Match = Pick<Pest, 'label' | 'name' | 'symptoms' | 'treatment'> & {
  confidence: number;
};

/** Either a doubt and no results, or results with the best first. */
export type Finding = { doubt: Doubt | null; results: Match[] };

/** What a question keeps of its diagnosis. */
export type DiagnosisSummary = {
  crop: CropId;
  doubt: Doubt | null;
  results: Pick<Match, 'name' | 'confidence'>[];
};

/** What the rules let that one question say of the diagnosis and its photo. */
export type HandOff = { questionId: string; photoUrl: string; summary: DiagnosisSummary };

/** `diagnoses/{id}`, written by the server alone. */
export type Diagnosis = Finding & {
  id: string;
  userId: string;
  crop: CropId;
  /** Tells the diagnosed photo from any other when it is sent again to be stored. */
  photoHash: string;
  /** Null until it is saved. */
  photoUrl: string | null;
  handOff: HandOff | null;
  createdAt: number;
  /** Null once it is saved. */
  discardAt: number | null;
};

export type Likelihood = 'high' | 'fair' | 'possible' | 'low';

export function likelihoodOf(confidence: number): Likelihood {
  if (confidence >= 0.85) {
    return 'high';
  }
  if (confidence >= 0.6) {
    return 'fair';
  }
  return confidence >= DIAGNOSIS_LIMITS.leastConfidence ? 'possible' : 'low';
}

export function summaryOf({
  crop,
  doubt,
  results,
}: Finding & Pick<Diagnosis, 'crop'>): DiagnosisSummary {
  return {
    crop,
    doubt,
    results: results.map(({ name, confidence }) => ({ name, confidence })),
  };
}

export function isDiscarded(
  { discardAt }: Pick<Diagnosis, 'discardAt'>,
  now: number,
): boolean {
  return discardAt !== null && discardAt <= now;
}
