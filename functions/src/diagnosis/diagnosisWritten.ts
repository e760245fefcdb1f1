import { trigger } from '../core';
import { questionRef } from '../experts';
import { removePhotos } from '../photos';

import type { Diagnosis } from '@duocmua/domain/diagnosis';

/** Removes the photos that a diagnosis lets go: its own, and one for a question never sent. */
export const diagnosisWritten = trigger<Diagnosis>(
  'diagnoses/{id}',
  async ({ before, after }, context) => {
    if (!before) {
      return;
    }
    const { userId, photoUrl, handOff } = before;
    await removePhotos(context, userId, [photoUrl], { except: [after?.photoUrl] });
    if (handOff && handOff.photoUrl !== after?.handOff?.photoUrl) {
      const question = await questionRef(context.db, handOff.questionId).get();
      await removePhotos(context, userId, [handOff.photoUrl], {
        except: question.get('photoUrls'),
      });
    }
  },
);
