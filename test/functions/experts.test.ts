import { bylineOf } from '@duocmua/domain/accounts';
import { HOUR_MS } from '@duocmua/domain/dates';

import { storedFields } from '../../functions/src/experts/store';
import { testPhoto } from '../support/photo';
import { exportParts } from '../support/privacy/exportParts';
import { makeQuestion } from '../support/questions';
import { setUpServer } from '../support/server';

const server = setUpServer();
const { db } = server;
const ANSWER = 'Ngưng bón đạm và giữ nước.';
const DAYS = 24;

const makeExpert = (crops = ['rice']) =>
  server.makeMember({ roles: ['farmer', 'expert'], crops });
const refusedAs = reason => ({
  code: 'failed-precondition',
  fault: `experts.fault.${reason}`,
});
const notices = async () =>
  (await server.list('notices')).map(({ userId, kind, isRead }) => ({
    userId,
    kind,
    isRead,
  }));

/** Runs `act`, then fires the question's trigger twice for what it changed. */
async function withTrigger(id, act) {
  const path = `questions/${id}`;
  const stored = async () => storedFields(await server.read(path));
  const before = await stored();
  await act();
  const write = { path, before, after: await stored() };
  await server.fire('questionWritten', write);
  await server.fire('questionWritten', write);
}

let asker;
let mai;
beforeEach(async () => {
  [asker, mai] = await Promise.all([server.makeMember(), makeExpert()]);
});

for (const name of ['claimQuestion', 'releaseQuestion', 'markAnswerFinal']) {
  server.testGuards(name, {
    valid: { id: 'q' },
    role: 'expert',
    malformed: [{ id: 'a/b' }],
  });
}
server.testGuards('closeQuestion', { valid: { id: 'q' } });
server.testGuards('answerQuestion', {
  valid: { id: 'q', answer: ANSWER },
  role: 'expert',
  malformed: [
    { id: 'q', answer: '   ngắn      ' },
    { id: 'q', answer: 'a'.repeat(5001) },
  ],
});

test('of 20 experts claiming at once exactly one wins', async () => {
  const { id } = await makeQuestion(db, asker);
  const experts = await Promise.all(Array.from({ length: 20 }, () => makeExpert()));

  const outcomes = await Promise.allSettled(
    experts.map(expert => server.call('claimQuestion', { id }, expert)),
  );

  const winners = experts.filter((_expert, at) => outcomes[at].status === 'fulfilled');
  expect(winners).toHaveLength(1);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(19).fill('experts.fault.taken'),
  );
  expect(await server.read(`questions/${id}`)).toMatchObject({
    state: 'claimed',
    expertId: winners[0].id,
  });
}, 60_000);

test('claim, release, answer, revise, final and done each store what they answer', async () => {
  const { id } = await makeQuestion(db, asker);
  const steps = [
    ['claimQuestion', {}, { state: 'claimed', expertName: mai.displayName }],
    ['releaseQuestion', {}, { state: 'open', expertId: null }],
    ['claimQuestion', {}, { state: 'claimed' }],
    [
      'answerQuestion',
      { answer: ` ${ANSWER.normalize('NFD')}\n` },
      { state: 'answered', answer: ANSWER },
    ],
    ['answerQuestion', { answer: `${ANSWER}!` }, { revisedAt: expect.any(Number) }],
    ['markAnswerFinal', {}, { isFinal: true }],
    ['closeQuestion', {}, { state: 'closed', closedBy: 'asker' }, asker],
  ];
  for (const [name, input, expected, caller = mai] of steps) {
    const question = await server.call(name, { id, ...input }, caller);
    expect(question).toMatchObject(expected);
    expect(await server.call(name, { id, ...input }, caller)).toEqual(question);
    expect(await server.read(`questions/${id}`)).toEqual(question);
  }
});

test("no one acts on another person's claim or question, or outside their crops", async () => {
  const question = await makeQuestion(db, asker, { asked: 2, claimed: 1, by: mai });
  const input = { id: question.id, answer: ANSWER };
  const [nam, outsider] = await Promise.all([makeExpert(), makeExpert(['coffee'])]);

  for (const name of [
    'claimQuestion',
    'releaseQuestion',
    'answerQuestion',
    'markAnswerFinal',
  ]) {
    expect(await server.refusal(name, input, nam)).toEqual(refusedAs('taken'));
    expect(await server.refusal(name, input, outsider)).toEqual(refusedAs('notYourCrop'));
  }
  expect(await server.refusal('closeQuestion', input, mai)).toEqual(
    refusedAs('notYourQuestion'),
  );
  expect(await server.refusal('claimQuestion', { id: 'none' }, mai)).toEqual({
    code: 'not-found',
  });
  expect(await server.read(`questions/${question.id}`)).toEqual(question);
});

test('the 48 hours and the 14 days hold though no job has run', async () => {
  const lapsed = await makeQuestion(db, asker, { asked: 50, claimed: 49, by: mai });
  const expired = await makeQuestion(db, asker, { asked: 15 * DAYS });
  const nam = await makeExpert();

  expect(
    await server.refusal('answerQuestion', { id: lapsed.id, answer: ANSWER }, mai),
  ).toEqual(refusedAs('notClaimed'));
  expect(await server.call('claimQuestion', { id: lapsed.id }, nam)).toMatchObject({
    expertId: nam.id,
  });
  expect(await server.refusal('claimQuestion', { id: expired.id }, nam)).toEqual(
    refusedAs('closed'),
  );
});

test('the job stores lapses and closings, and leaves the rest', async () => {
  const cases = [
    [{ asked: 13 * DAYS }, 'open'],
    [{ asked: 50, claimed: 47 }, 'claimed'],
    [{ asked: 50, claimed: 49 }, 'open'],
    [{ asked: 15 * DAYS }, 'closed'],
    [{ asked: 14 * DAYS + 1, claimed: 2 }, 'closed'],
    [{ asked: 20 * DAYS, claimed: 14 * DAYS, answered: 13 * DAYS }, 'answered'],
    [{ asked: 20 * DAYS, claimed: 16 * DAYS, answered: 15 * DAYS }, 'closed'],
  ];
  const made = await Promise.all(
    cases.map(([history]) => makeQuestion(db, asker, { ...history, by: mai })),
  );

  await server.runJob('settleQuestions');

  const stored = await Promise.all(made.map(({ id }) => server.read(`questions/${id}`)));
  expect(stored.map(({ state }) => state)).toEqual(cases.map(([, state]) => state));
});

test('the asker is told once that no one answered, but not if they closed it themselves', async () => {
  const expired = await makeQuestion(db, asker, { asked: 15 * DAYS });
  const { id } = await makeQuestion(db, asker);

  await withTrigger(expired.id, () => server.runJob('settleQuestions'));
  await withTrigger(id, () => server.call('closeQuestion', { id }, asker));

  expect(await notices()).toEqual([
    { userId: asker.id, kind: 'questionUnanswered', isRead: false },
  ]);
});

test('an answer tells the asker, and a revision tells them again', async () => {
  const { id } = await makeQuestion(db, asker, { asked: 2, claimed: 1, by: mai });
  const answerWith = answer =>
    withTrigger(id, () => server.call('answerQuestion', { id, answer }, mai));
  const unread = [{ userId: asker.id, kind: 'answer', isRead: false }];

  await answerWith(ANSWER);
  expect(await notices()).toEqual(unread);

  await server.call('markNoticesRead', { targetId: id }, asker);
  server.clock.advance(HOUR_MS);
  await answerWith(`${ANSWER}!`);
  expect(await notices()).toEqual(unread);
});

test('a follow-up tells the other side, but not an expert whose claim has lapsed', async () => {
  const held = await makeQuestion(db, asker, { asked: 2, claimed: 1, by: mai });
  const lapsed = await makeQuestion(db, asker, {
    asked: 50,
    claimed: 49,
    by: await makeExpert(),
  });
  for (const [{ id }, author] of [
    [held, asker],
    [held, mai],
    [lapsed, asker],
  ]) {
    const made = await server.write(`followUps/${id}${author.id}`, {
      ...bylineOf(author),
      questionId: id,
      createdAt: new Date(),
    });
    await server.fire('followUpWritten', made);
    await server.fire('followUpWritten', made);
  }
  const told = (await notices()).map(({ userId, kind }) => `${kind} ${userId}`);
  expect(told.sort()).toEqual([`followUp ${asker.id}`, `followUp ${mai.id}`].sort());
});

test("a deleted question takes its follow-ups and everyone's photos along", async () => {
  const base64 = (await testPhoto()).toString('base64');
  const photosOf = async member => [
    (await server.call('putPhoto', { id: 'p', base64 }, member)).url,
  ];
  const { id } = await makeQuestion(db, asker);
  await server.write(`questions/${id}`, { photoUrls: await photosOf(asker) });
  const followUp = { ...bylineOf(mai), questionId: id, photoUrls: await photosOf(mai) };
  await server.write('followUps/f', followUp);

  await server.fire('questionWritten', await server.write(`questions/${id}`, null));
  expect(await server.list('followUps')).toEqual([]);
  await server.fire('followUpWritten', {
    path: 'followUps/f',
    before: followUp,
    after: null,
  });
  expect(server.bucket.files.size).toBe(0);
});

test("a late event doesn't bring a purged expert's name back", async () => {
  const { id } = await makeQuestion(db, asker, { asked: 2, claimed: 1, by: mai });
  const answered = await server.write(`questions/${id}`, { answer: ANSWER });
  const sent = await server.write('followUps/f', {
    ...bylineOf(mai),
    questionId: id,
    createdAt: new Date(),
  });
  await server.write(`questions/${id}`, { expertId: null, expertName: null });
  await server.write('followUps/f', { authorId: null, authorName: null });

  await server.fire('questionWritten', answered);
  await server.fire('followUpWritten', sent);
  const nameless = { userId: asker.id, actorId: null, actorName: null };
  expect(await server.list('notices')).toMatchObject([nameless, nameless]);
});

test("an expert's export holds their answer, and nothing of the asker's", async () => {
  const { text, answer } = await makeQuestion(db, asker, {
    asked: 3,
    claimed: 2,
    answered: 1,
    by: mai,
  });
  const file = JSON.stringify(await exportParts(server, mai));
  expect(
    [answer, text, asker.id, 'askerName'].filter(mark => file.includes(mark)),
  ).toEqual([answer]);
});

test("a purged asker's words leave the expert's notices", async () => {
  const { id } = await makeQuestion(db, asker, { asked: 2, claimed: 1, by: mai });
  const followUp = { ...bylineOf(asker), questionId: id, createdAt: new Date() };
  await server.fire('followUpWritten', await server.write('followUps/f', followUp));
  expect((await server.read(`users/${mai.id}`)).unreadNotices).toBe(1);

  await server.fire('questionWritten', await server.write(`questions/${id}`, null));
  expect(await server.list('notices')).toEqual([]);
  expect((await server.read(`users/${mai.id}`)).unreadNotices).toBe(0);
});
