import { DIAGNOSIS_LIMITS } from '@duocmua/domain/diagnosis';
import { findPest } from '@duocmua/domain/pests';

import type { Classification, RankedLabel } from './classifier';
import type { CropId } from '@duocmua/domain/crops';
import type { Doubt, Finding, Match } from '@duocmua/domain/diagnosis';

const LEAST_RUNNER_UP = 0.05;
// One photo never makes anything certain.
const MOST_CONFIDENCE = 0.99;

const notSure = (doubt: Doubt): Finding => ({ doubt, results: [] });

function matchesFor(crop: CropId, { label, confidence }: RankedLabel): Match[] {
  const pest = findPest(crop, label);
  if (!pest || confidence < LEAST_RUNNER_UP) {
    return [];
  }
  const { name, symptoms, treatment } = pest;
  const shown = Math.min(Math.round(confidence * 100) / 100, MOST_CONFIDENCE);
  return [{ label, name, confidence: shown, symptoms, treatment }];
}

/** What the farmer is told. A guess that falls short goes no further than this. */
export function findingOf(
  { outcome, reason, ranked }: Classification,
  crop: CropId,
): Finding {
  const [best] = ranked;
  const isConfident = best?.confidence >= DIAGNOSIS_LIMITS.leastConfidence;
  if (outcome === 'unsure' || !isConfident) {
    return notSure(reason ?? 'lowConfidence');
  }
  if (outcome === 'healthy') {
    return notSure('looksHealthy');
  }
  if (!findPest(crop, best.label)) {
    return notSure('lowConfidence');
  }
  const matches = ranked.flatMap(each => matchesFor(crop, each));
  return { doubt: null, results: matches.slice(0, DIAGNOSIS_LIMITS.results) };
}
