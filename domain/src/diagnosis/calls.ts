import type { Diagnosis, HandOff } from './diagnosis';
import type { Call } from '../calls';
import type { CropId } from '../crops';

/** Records the result but not the photo. The same input gives the same record. */
export type Diagnose = Call<
  'diagnose',
  { photoId: string; crop: CropId; base64: string },
  Diagnosis
>;

export type SaveDiagnosis = Call<
  'saveDiagnosis',
  { id: string; base64: string },
  Diagnosis
>;

/** Stores the question's own copy of the photo. With no `base64`, it copies the saved one. */
export type HandOffDiagnosis = Call<
  'handOffDiagnosis',
  { id: string; questionId: string; base64: string | null },
  HandOff
>;
