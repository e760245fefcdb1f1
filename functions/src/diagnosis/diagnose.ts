import { DIAGNOSIS_LIMITS } from '@duocmua/domain/diagnosis';
import { cropField, idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, stableId } from '../core';
import { readUpload, uploadField } from '../photos';

import { findingOf } from './finding';
import { diagnosisRef, hashOf, liveDiagnosis } from './record';

import type { Diagnose } from '@duocmua/domain/diagnosis';

export const diagnose = callable<Diagnose>({
  name: 'diagnose',
  access: 'member',
  input: z.object({ photoId: idField, crop: cropField, base64: uploadField }),
  limit: { max: 60, per: 'hour' },
  // The network keeps a core busy, so more requests at once would only queue.
  options: { memory: '2GiB', cpu: 2, concurrency: 4 },
  async handle({ photoId, crop, base64 }, { db, clock, classifier, uid }) {
    const upload = await readUpload(base64);
    const photoHash = hashOf(upload);
    const fields = {
      ...findingOf(await classifier.classify(upload.bytes, crop), crop),
      userId: uid,
      crop,
      photoHash,
      photoUrl: null,
      handOff: null,
    };
    const ref = diagnosisRef(db, stableId('diagnosis', uid, photoId, crop, photoHash));
    const createdAt = clock.now();
    const discardAt = createdAt + DIAGNOSIS_LIMITS.unsavedMs;
    return db.runTransaction(async transaction => {
      // A late repeat must not undo a save.
      const earlier = liveDiagnosis(await transaction.get(ref), createdAt);
      if (earlier) {
        return earlier;
      }
      transaction.set(ref, {
        ...fields,
        createdAt: new Date(createdAt),
        discardAt: new Date(discardAt),
      });
      return { ...fields, id: ref.id, createdAt, discardAt };
    });
  },
});
