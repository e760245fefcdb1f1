import { isDiscarded } from '@duocmua/domain/diagnosis';

import {
  callWrite,
  changeLocal,
  currentMember,
  patchRow,
  putValue,
  readPhoto,
  refreshSources,
  removeDoc,
  UPLOAD_DEADLINE_MS,
} from '@/api';

import { diagnosisById, unsavedResults, savedDiagnoses } from './sources';

import type { Result } from './sources';
import type { DraftPhoto } from '@/api';
import type { CropId } from '@duocmua/domain/crops';
import type { Diagnose, SaveDiagnosis } from '@duocmua/domain/diagnosis';

const UNSAVED_KEPT = 10;
const WITH_A_PHOTO = { deadlineMs: UPLOAD_DEADLINE_MS };

const without = (results: Result[], id: string): Result[] =>
  results.filter(
    ({ diagnosis }) => diagnosis.id !== id && !isDiscarded(diagnosis, Date.now()),
  );

/** Answers the result's id. */
export async function diagnosePhoto(photo: DraftPhoto, crop: CropId): Promise<string> {
  const uid = currentMember().id;
  const diagnosis = await callWrite<Diagnose>(
    'diagnose',
    { photoId: photo.id, crop, base64: await readPhoto(photo) },
    WITH_A_PHOTO,
  );
  await changeLocal(
    unsavedResults,
    results =>
      [{ diagnosis, photo }, ...without(results, diagnosis.id)].slice(0, UNSAVED_KEPT),
    uid,
  );
  return diagnosis.id;
}

export async function saveResult({
  diagnosis: { id, userId },
  photo,
}: Result): Promise<void> {
  const saved = await callWrite<SaveDiagnosis>(
    'saveDiagnosis',
    { id, base64: await readPhoto(photo) },
    WITH_A_PHOTO,
  );
  if (currentMember().id === userId) {
    await putValue(diagnosisById, id, saved);
  }
  await changeLocal(unsavedResults, results => without(results, id), userId);
  refreshSources(savedDiagnoses);
}

export async function deleteDiagnosis(id: string): Promise<void> {
  await removeDoc(`diagnoses/${id}`);
  await patchRow(savedDiagnoses, id, () => null);
  await putValue(diagnosisById, id, null);
  await changeLocal(unsavedResults, results => without(results, id));
}
