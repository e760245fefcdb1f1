import { summaryOf } from '@duocmua/domain/diagnosis';
import { fault } from '@duocmua/domain/faults';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, refusal, unlessMissing } from '../core';
import { copyPhoto, readUpload, removePhotos, storePhoto, uploadField } from '../photos';

import { diagnosisRef, hashOf, liveDiagnosis } from './record';

import type { Services } from '../core';
import type { Upload } from '../photos';
import type {
  Diagnosis,
  HandOffDiagnosis,
  SaveDiagnosis,
} from '@duocmua/domain/diagnosis';

type Caller = Services & { uid: string };

const STORES_A_PHOTO = {
  limit: { max: 60, per: 'hour' },
  options: { memory: '1GiB', concurrency: 12 },
} as const;

function refuseAsGone(): never {
  throw refusal('not-found', fault('diagnosis.fault.gone'));
}

async function ownDiagnosis({ db, clock, uid }: Caller, id: string): Promise<Diagnosis> {
  const diagnosis = liveDiagnosis(await diagnosisRef(db, id).get(), clock.now());
  return diagnosis?.userId === uid ? diagnosis : refuseAsGone();
}

async function diagnosedPhoto({ photoHash }: Diagnosis, base64: string): Promise<Upload> {
  const upload = await readUpload(base64);
  if (hashOf(upload) !== photoHash) {
    throw refusal('invalid-argument', fault('diagnosis.fault.otherPhoto'));
  }
  return upload;
}

/** Notes a stored photo in the record, or takes it back if the record has gone meanwhile. */
async function notePhoto(
  caller: Caller,
  id: string,
  url: string,
  changes: Partial<Diagnosis>,
): Promise<void> {
  if (!(await diagnosisRef(caller.db, id).update(changes).catch(unlessMissing))) {
    await removePhotos(caller, caller.uid, [url]);
    refuseAsGone();
  }
}

export const saveDiagnosis = callable<SaveDiagnosis>({
  ...STORES_A_PHOTO,
  name: 'saveDiagnosis',
  access: 'member',
  input: z.object({ id: idField, base64: uploadField }),
  async handle({ id, base64 }, caller) {
    const diagnosis = await ownDiagnosis(caller, id);
    const upload = await diagnosedPhoto(diagnosis, base64);
    const photoUrl = await storePhoto(caller, caller.uid, `diagnoses/${id}`, upload);
    const saved = { photoUrl, discardAt: null };
    await notePhoto(caller, id, photoUrl, saved);
    return { ...diagnosis, ...saved };
  },
});

export const handOffDiagnosis = callable<HandOffDiagnosis>({
  ...STORES_A_PHOTO,
  name: 'handOffDiagnosis',
  access: 'member',
  input: z.object({ id: idField, questionId: idField, base64: uploadField.nullable() }),
  async handle({ id, questionId, base64 }, caller) {
    const diagnosis = await ownDiagnosis(caller, id);
    const holder = `questions/${questionId}`;
    const stored =
      base64 === null
        ? copyPhoto(caller, caller.uid, holder, diagnosis.photoUrl ?? refuseAsGone())
        : storePhoto(caller, caller.uid, holder, await diagnosedPhoto(diagnosis, base64));
    const photoUrl = (await stored) ?? refuseAsGone();
    const handOff = { questionId, photoUrl, summary: summaryOf(diagnosis) };
    await notePhoto(caller, id, photoUrl, { handOff });
    return handOff;
  },
});
