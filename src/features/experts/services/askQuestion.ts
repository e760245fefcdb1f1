import { askerOf, NEW_QUESTION, questionSchema } from '@duocmua/domain/experts';

import { createDoc, currentMember, refreshSources, sentPhoto, serverTime } from '@/api';
import { draftPhotos } from '@/features/photos';

import { handOffPhoto, isAttached } from './diagnosedPhotos';
import { myQuestions } from './sources';

import type { DiagnosedPhoto } from './diagnosedPhotos';
import type { Sending } from '@/features/forms';
import type { z } from 'zod';

export const askSchema = questionSchema.extend({ photos: draftPhotos });

export type AskValues = z.infer<typeof askSchema>;

/** Answers the new question's id. */
export async function askQuestion(
  { crop, text, photos }: AskValues,
  { id, upload }: Sending,
  diagnosed: DiagnosedPhoto | undefined,
): Promise<string> {
  const asker = askerOf(currentMember());
  const handOff =
    diagnosed && isAttached(diagnosed, photos) ? await handOffPhoto(diagnosed, id) : null;
  const photoUrls = await upload(
    handOff ? [sentPhoto(handOff.photoUrl), ...photos.slice(1)] : photos,
  );
  await createDoc(
    `questions/${id}`,
    { crop, text, photoUrls },
    {
      ...asker,
      ...NEW_QUESTION,
      diagnosisId: handOff && diagnosed?.diagnosisId,
      diagnosis: handOff && handOff.summary,
      createdAt: serverTime(),
      openFrom: serverTime(),
    },
  );
  refreshSources(myQuestions);
  return id;
}
