import { defineSource, fetchById, fetchPage, ownRows } from '@/api';

import type { DraftPhoto, LocalValue } from '@/api';
import type { Diagnosis } from '@duocmua/domain/diagnosis';

/** Until a result is saved, its photo is on this phone alone. */
export type Result = { diagnosis: Diagnosis; photo: DraftPhoto };

export const unsavedResults: LocalValue<Result[]> = {
  name: 'unsavedDiagnoses',
  scope: 'personal',
  initial: [],
};

export const savedDiagnoses = defineSource({
  name: 'diagnoses',
  scope: 'personal',
  fetch: (_args: null, cursor) =>
    fetchPage<Diagnosis>(
      ownRows('diagnoses', 'userId', ['discardAt', '==', null]),
      cursor,
    ),
});

export const diagnosisById = defineSource({
  name: 'diagnosis',
  scope: 'personal',
  fetch: (id: string) => fetchById<Diagnosis>('diagnoses', id),
});
