import { HOUR_MS } from '@duocmua/domain/dates';
import { claim, postAnswer } from '@duocmua/domain/experts';

import { after, newQuestion } from '../../dev/seed/experts/questions';
import { storedFields } from '../../functions/src/experts/store';

import { unique, uniqueId } from './unique';

import type { Member } from '@duocmua/domain/accounts';
import type { Question } from '@duocmua/domain/experts';
import type { Firestore } from 'firebase-admin/firestore';

/** How many hours ago each step was taken. */
export type History = {
  asked?: number;
  claimed?: number;
  answered?: number;
  by?: Member;
};

export function questionWith(
  asker: Member,
  { asked = 0, claimed, answered, by }: History = {},
): Question {
  const ago = (hours: number): number => Date.now() - hours * HOUR_MS;
  let question = newQuestion(asker, {
    id: uniqueId(),
    text: unique('Lá bị vàng từ chóp'),
    createdAt: ago(asked),
  });
  if (claimed !== undefined) {
    question = after(claim, question, by!, ago(claimed));
  }
  if (answered !== undefined) {
    question = after(postAnswer('Cây thiếu kali.'), question, by!, ago(answered));
  }
  return question;
}

export async function makeQuestion(
  db: Firestore,
  asker: Member,
  history?: History,
): Promise<Question> {
  const question = questionWith(asker, history);
  await db.doc(`questions/${question.id}`).set(storedFields(question));
  return question;
}
