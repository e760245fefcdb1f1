import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '../dates';
import { cropField, textField } from '../validation';

import type { Byline, Member } from '../accounts';
import type { CropId } from '../crops';
import type { DiagnosisSummary } from '../diagnosis';
import type { PlaceRef } from '../places';

export const QUESTION_LIMITS = {
  text: { min: 10, max: 2000 },
  answer: { min: 10, max: 5000 },
  /** It may be blank only where there is a photo. */
  followUp: { min: 0, max: 2000 },
  photos: 4,
  claimMs: 48 * HOUR_MS,
  /** From the answer, or with none from the asking. */
  closesAfterMs: 14 * DAY_MS,
} as const;

export type QuestionState = 'open' | 'claimed' | 'answered' | 'closed';

/** The part of a question that the server alone changes. */
export type Progress = {
  state: QuestionState;
  expertId: string | null;
  expertName: string | null;
  expertAvatarUrl: string | null;
  claimedAt: number | null;
  /** When it was asked, or when its claim lapses; null once no one can claim it. */
  openFrom: number | null;
  answer: string | null;
  answeredAt: number | null;
  revisedAt: number | null;
  isFinal: boolean;
  closedAt: number | null;
  closedBy: 'asker' | 'time' | null;
};

type Asker = {
  askerId: string;
  askerName: string;
  askerAvatarUrl: string | null;
  place: PlaceRef;
};

/** `questions/{id}`. */
export type Question = Asker &
  Progress & {
    id: string;
    crop: CropId;
    text: string;
    photoUrls: string[];
    diagnosisId: string | null;
    /** Of the first photo. The rules check it against the server's record. */
    diagnosis: DiagnosisSummary | null;
    createdAt: number;
  };

/** `followUps/{id}`: a message between the asker and the expert. */
export type FollowUp = Byline & {
  id: string;
  questionId: string;
  text: string;
  photoUrls: string[];
  createdAt: number;
};

export const questionSchema = z.object({
  crop: cropField,
  text: textField(QUESTION_LIMITS.text),
});

export const answerSchema = z.object({ answer: textField(QUESTION_LIMITS.answer) });

export const followUpTextField = textField(QUESTION_LIMITS.followUp);

export function askerOf(member: Member): Asker {
  return {
    askerId: member.id,
    askerName: member.displayName,
    askerAvatarUrl: member.avatarUrl,
    place: { province: member.province, formerProvince: member.formerProvince },
  };
}
