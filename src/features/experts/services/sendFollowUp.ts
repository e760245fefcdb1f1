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
  await createDoc(
    `followUps/${id}`,
    { text, photoUrls: await upload(photos) },
    { ...byline, questionId, createdAt: serverTime() },
    // Also after a refusal, which means that the question has closed or the claim lapsed.
  ).finally(() => refreshSources(followUpsOf, questionById));
}
