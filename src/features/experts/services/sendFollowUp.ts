import { bylineOf } from '@duocmua/domain/accounts';
import { followUpTextField } from '@duocmua/domain/experts';
import { z } from 'zod';

import { createDoc, currentMember, refreshSources, serverTime } from '@/api';
import { draftPhotos } from '@/features/photos';

import { followUpsOf, questionById } from './sources';

import type { Sending } from '@/features/forms';

export const followUpSchema = z.object({ text: followUpTextField, photos: draftPhotos });

export async function sendFollowUp(
  questionId: string,
  { text, photos }: z.infer<typeof followUpSchema>,
  { id, upload }: Sending,
): Promise<void> {
  const byline = bylineOf(currentMember());
  // It refreshes after a refusal too, which means that the question closed or the claim lapsed.
  await createDoc(
    `followUps/${id}`,
    { text, photoUrls: await upload(photos) },
    { ...byline, questionId, createdAt: serverTime() },
  ).finally(() => refreshSources(followUpsOf, questionById));
}
