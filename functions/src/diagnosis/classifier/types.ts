type UnsureReason =
  'lowConfidence' | 'notAPlant' | 'otherCrop' | 'tooDark' | 'blurred' | 'cropNotCovered';

export type RankedLabel = { label: string; confidence: number };

export type Classification = {
  outcome: 'problem' | 'healthy' | 'unsure';
  /** Null unless the outcome is `unsure`. */
  reason: UnsureReason | null;
  /** All the crop's labels, `healthy` too, best first. Empty for a crop that isn't covered. */
  ranked: RankedLabel[];
};

export type Classifier = {
  /** Rejects if the photo can't be decoded. */
  classify(photo: Buffer, crop: string): Promise<Classification>;
};
