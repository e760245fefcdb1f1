import type { CropCard } from './card';
import type { Classification } from './types';

export const HEALTHY = 'healthy';

const MIN_CROP_SHARE = 0.5;

/** Turns the network's logits into an answer about the crop that the farmer chose. */
export function reachVerdict(
  logits: number[],
  crop: CropCard,
  notAPlant: number,
): Classification {
  const labels = Object.entries(crop.labels);
  const confidences = softmax(labels.map(([, at]) => logits[at] / crop.temperature));
  const ranked = labels
    .map(([label], index) => ({ label, confidence: confidences[index] }))
    .sort((a, b) => b.confidence - a.confidence);

  const shares = softmax(logits);
  const cropShare = sum(labels.map(([, at]) => shares[at]));
  if (cropShare < MIN_CROP_SHARE) {
    const reason = shares[notAPlant] === Math.max(...shares) ? 'notAPlant' : 'otherCrop';
    return { outcome: 'unsure', reason, ranked };
  }

  const [best] = ranked;
  const outcome = best.label === HEALTHY ? 'healthy' : 'problem';
  // Doubt about the crop itself marks an unfamiliar photo, so it counts against the answer.
  return best.confidence * cropShare >= crop.thresholds[best.label]
    ? { outcome, reason: null, ranked }
    : { outcome: 'unsure', reason: 'lowConfidence', ranked };
}

function softmax(logits: number[]): number[] {
  const peak = Math.max(...logits);
  const weights = logits.map(logit => Math.exp(logit - peak));
  const total = sum(weights);
  return weights.map(weight => weight / total);
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
