import { fault } from '@duocmua/domain/faults';
import { NPK_LIMITS, toStored } from '@duocmua/domain/npk';

import {
  createDoc,
  currentMember,
  defineSource,
  FailureError,
  fetchById,
  fetchPage,
  ownRows,
  patchRow,
  patchValue,
  refreshSources,
  removeDoc,
  serverTime,
} from '@/api';

import type { Mix, SavedMix } from '@duocmua/domain/npk';

export const myMixes = defineSource({
  name: 'mixes',
  scope: 'personal',
  fetch: (_args: null, cursor) => fetchPage<SavedMix>(ownRows('mixes', 'userId'), cursor),
});

export const savedMix = defineSource({
  name: 'mix',
  scope: 'personal',
  fetch: (id: string) => fetchById<SavedMix>('mixes', id),
});

export async function saveMix(id: string, mix: Mix): Promise<void> {
  const stored = toStored(mix);
  const { min, max } = NPK_LIMITS.savedInputs;
  if (stored.inputs.length < min || stored.inputs.length > max) {
    throw new FailureError('invalid', fault('npk.fault.savedInputs', { min, max }));
  }
  await createDoc(`mixes/${id}`, stored, {
    userId: currentMember().id,
    createdAt: serverTime(),
  });
  refreshSources(myMixes);
}

export async function deleteMix(id: string): Promise<void> {
  await removeDoc(`mixes/${id}`);
  await Promise.all([
    patchRow(myMixes, id, () => null),
    patchValue(savedMix, id, () => null),
  ]);
}
