import { idField } from '@duocmua/domain/validation';

import { currentMember, defineSource, fetchGuardedDoc, fetchPage } from '@/api';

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
      {
        path: 'diagnoses',
        where: [
          ['userId', '==', currentMember().id],
          ['discardAt', '==', null],
        ],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});

export const diagnosisById = defineSource({
  name: 'diagnosis',
  scope: 'personal',
  fetch: async (id: string) =>
    idField.safeParse(id).success ? fetchGuardedDoc<Diagnosis>(`diagnoses/${id}`) : null,
});
