import { bylineOf } from '@duocmua/domain/accounts';
import { HOUR_MS } from '@duocmua/domain/dates';
import { claim, close, postAnswer } from '@duocmua/domain/experts';

import { storedFields } from '../../../functions/src/experts/store';

import { drawLeaf } from './leaf';
import { after, newQuestion } from './questions';
import { SAMPLE_QUESTIONS } from './samples';

import type { SampleQuestion } from './samples';
import type { SeedContext, Seeder } from '../context';

async function documentsOf(
  { isOwn, crop, hoursAgo, state, text, leaf, followUps = [], answer }: SampleQuestion,
  { people, random, now, photo }: SeedContext,
): Promise<Record<string, object>> {
  const { farmer, expert, others } = people;
  const asker = isOwn
    ? farmer
    : random.pick(others.filter(({ crops }) => crops.includes(crop)));
  const id = random.id();
  const hour = (count: number): number => now + (count - hoursAgo) * HOUR_MS;
  const photoUrls = leaf ? [await photo(asker.id, drawLeaf(leaf, random))] : [];

  let question = newQuestion(asker, { id, crop, text, photoUrls, createdAt: hour(0) });
  if (state !== 'open') {
    question = after(claim, question, expert, hour(2));
  }
  if (answer) {
    question = after(postAnswer(answer), question, expert, hour(6));
  }
  if (state === 'closed') {
    question = after(close, question, asker, hour(20));
  }
  const messages = followUps.map((message, turn) => [
    `followUps/${random.id()}`,
    {
      ...bylineOf(turn % 2 === 0 ? expert : asker),
      questionId: id,
      text: message,
      photoUrls: [],
      createdAt: new Date(hour(3 + turn)),
    },
  ]);
  return { [`questions/${id}`]: storedFields(question), ...Object.fromEntries(messages) };
}

export const seedExperts: Seeder = async context => {
  const documents = {};
  for (let round = 0; round < context.scale; round++) {
    for (const sample of SAMPLE_QUESTIONS) {
      const leaf = round === 0 ? sample.leaf : undefined;
      const hoursAgo = sample.hoursAgo + 30 * round;
      Object.assign(documents, await documentsOf({ ...sample, leaf, hoursAgo }, context));
    }
  }
  await context.setAll(documents);
};
