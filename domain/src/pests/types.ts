import type { CropId } from '../crops';
import type { Translated } from '../text';

export type PestEntry = {
  /** The model's name for the problem. Unique only within a crop: three crops have `rust`. */
  label: string;
  kind: 'disease' | 'pest' | 'nutrition';
  name: Translated;
  symptoms: Translated;
  lookAlikes: Translated;
  /** Field practice first, and never a dose. */
  treatment: Translated;
  prevention: Translated;
  /** The model can't recognise it in a photo. */
  guideOnly?: true;
};

export type Pest = PestEntry & { crop: CropId };
