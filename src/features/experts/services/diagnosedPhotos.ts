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

/** Null when the result has been discarded, and the photo can still go as a plain one. */
export async function handOffPhoto(
  { diagnosisId, photo }: DiagnosedPhoto,
  questionId: string,
): Promise<HandOff | null> {
  try {
    return await callWrite<HandOffDiagnosis>(
      'handOffDiagnosis',
      { id: diagnosisId, questionId, base64: photo.url ? null : await readPhoto(photo) },
      { deadlineMs: UPLOAD_DEADLINE_MS },
    );
  } catch (error) {
    if (toFailure(error).kind !== 'notFound') {
      throw error;
    }
    if (photo.url) {
      throw new FailureError('invalid', fault('experts.fault.photoGone'));
    }
    return null;
  }
}
