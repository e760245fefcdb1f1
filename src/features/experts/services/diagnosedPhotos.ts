import { fault } from '@duocmua/domain/faults';

import {
  callWrite,
  changeLocal,
  FailureError,
  loadLocal,
  readPhoto,
  toFailure,
  UPLOAD_DEADLINE_MS,
} from '@/api';
import { storedDraft } from '@/features/forms';

import { questionDraft } from './draftNames';

import type { DraftPhoto, LocalValue } from '@/api';
import type {
  Diagnose,
  DiagnosisSummary,
  HandOff,
  HandOffDiagnosis,
} from '@duocmua/domain/diagnosis';

/** What a diagnosis hands to the Ask form. `summary` is only for showing there. */
export type DiagnosedPhoto = {
  diagnosisId: string;
  photo: DraftPhoto;
  summary: DiagnosisSummary;
};

export const diagnosedPhotos: LocalValue<DiagnosedPhoto[]> = {
  name: 'diagnosedPhotos',
  scope: 'personal',
  initial: [],
};

/** Readies the Ask form for this diagnosis. Earlier ones stay only while they have a draft. */
export async function offerPhoto(offered: DiagnosedPhoto): Promise<void> {
  const earlier = await loadLocal(diagnosedPhotos);
  const drafts = await Promise.all(
    earlier.map(({ diagnosisId }) => loadLocal(storedDraft(questionDraft(diagnosisId)))),
  );
  const kept = earlier.filter((_each, position) => drafts[position]);
  const isKept = kept.some(({ diagnosisId }) => diagnosisId === offered.diagnosisId);
  await changeLocal(diagnosedPhotos, () => (isKept ? kept : [offered, ...kept]));
}

/** The diagnosis goes with its photo, and is left out if the asker takes the photo off. */
export function isAttached({ photo }: DiagnosedPhoto, photos: DraftPhoto[]): boolean {
  return photos[0]?.id === photo.id;
}

export async function handOffPhoto(
  { diagnosisId, photo, summary }: DiagnosedPhoto,
  questionId: string,
): Promise<HandOff> {
  const base64 = photo.url ? null : await readPhoto(photo);
  const options = { deadlineMs: UPLOAD_DEADLINE_MS };
  const handOff = (): Promise<HandOff> =>
    callWrite<HandOffDiagnosis>(
      'handOffDiagnosis',
      { id: diagnosisId, questionId, base64 },
      options,
    );

  return handOff().catch(async error => {
    if (toFailure(error).kind !== 'notFound') {
      throw error;
    }
    if (base64 === null) {
      throw new FailureError('invalid', fault('experts.fault.photoGone'));
    }
    // A draft can outlast an unsaved result. The same input makes its record again.
    await callWrite<Diagnose>(
      'diagnose',
      { photoId: photo.id, crop: summary.crop, base64 },
      options,
    );
    return handOff();
  });
}
