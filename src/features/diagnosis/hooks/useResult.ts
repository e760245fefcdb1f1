import { isDiscarded } from '@duocmua/domain/diagnosis';

import { sentPhoto, useLocal, useRead } from '@/api';

import { diagnosisById, unsavedResults } from '../services/sources';

import type { Result } from '../services/sources';
import type { ReadState } from '@/types/loading';

export function useUnsavedResults(): Result[] | undefined {
  return useLocal(unsavedResults)?.filter(
    ({ diagnosis }) => !isDiscarded(diagnosis, Date.now()),
  );
}

/** An unsaved result comes from the phone with no request, and a saved one from the server. */
export function useResult(id: string): ReadState<Result | null> {
  const unsaved = useUnsavedResults();
  const own = unsaved?.find(({ diagnosis }) => diagnosis.id === id);
  const { data: diagnosis, ...status } = useRead(diagnosisById, id, {
    skip: !unsaved || own !== undefined,
  });
  const saved =
    diagnosis &&
    (diagnosis.photoUrl ? { diagnosis, photo: sentPhoto(diagnosis.photoUrl) } : null);
  return { ...status, data: own ?? saved };
}
