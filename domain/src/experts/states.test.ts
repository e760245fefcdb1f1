import { DAY_MS, HOUR_MS } from '../dates';

import {
  asOf,
  claim,
  claimEndsAt,
  close,
  markFinal,
  mayAnswer,
  mayFollowUp,
  NEW_QUESTION,
  postAnswer,
  release,
} from './states';

const expert = id => ({
  id,
  displayName: id,
  avatarUrl: null,
  roles: ['farmer', 'expert'],
  crops: ['rice'],
});
const [asker, mai, nam] = ['asker', 'mai', 'nam'].map(expert);

const open = {
  ...NEW_QUESTION,
  askerId: 'asker',
  crop: 'rice',
  createdAt: 0,
  openFrom: 0,
};
const claimed = claim(open, mai, HOUR_MS).value;
const answered = postAnswer('Đạo ôn lá')(claimed, mai, DAY_MS).value;
const final = markFinal(answered, mai, DAY_MS).value;
const closed = close(answered, asker, 2 * DAY_MS).value;

test('a question goes from open to closed', () => {
  expect(claimed).toMatchObject({
    state: 'claimed',
    expertId: 'mai',
    openFrom: 49 * HOUR_MS,
  });
  expect(answered).toMatchObject({
    state: 'answered',
    answeredAt: DAY_MS,
    openFrom: null,
  });
  expect(final).toMatchObject({ state: 'answered', isFinal: true });
  expect(closed).toMatchObject({
    state: 'closed',
    closedBy: 'asker',
    answer: 'Đạo ôn lá',
    expertId: 'mai',
  });
});

test('a claim lapses at exactly 48 hours, and another expert may then claim', () => {
  expect(asOf(claimed, 49 * HOUR_MS - 1)).toBe(claimed);
  expect(asOf(claimed, 49 * HOUR_MS)).toEqual(open);
  expect(claim(claimed, nam, 49 * HOUR_MS).value.expertId).toBe('nam');
});

test('with no answer it closes 14 days after it was asked, even under a claim', () => {
  const late = claim(open, mai, 13 * DAY_MS).value;
  expect(claimEndsAt(late)).toBe(14 * DAY_MS);
  for (const question of [open, late]) {
    expect(asOf(question, 14 * DAY_MS - 1)).toBe(question);
    expect(asOf(question, 20 * DAY_MS)).toMatchObject({
      state: 'closed',
      closedBy: 'time',
      closedAt: 14 * DAY_MS,
      expertId: null,
    });
  }
});

test('it closes 14 days after the first answer, however late a revision', () => {
  const revised = postAnswer('Đốm nâu')(answered, mai, 10 * DAY_MS).value;
  expect(revised).toMatchObject({ answer: 'Đốm nâu', revisedAt: 10 * DAY_MS });
  expect(asOf(revised, 15 * DAY_MS - 1).state).toBe('answered');
  expect(asOf(revised, 15 * DAY_MS).state).toBe('closed');
});

test.each([
  ['claim', claim, claimed, mai],
  ['release', release, release(claimed, mai, DAY_MS).value, mai],
  ['answer', postAnswer('Đạo ôn lá'), final, mai],
  ['final', markFinal, final, mai],
  ['close', close, closed, asker],
])('a repeated %s changes nothing', (_name, move, question, actor) => {
  expect(move(question, actor, 2 * DAY_MS + 1).value).toEqual(question);
});

test.each([
  ['notYourCrop', claim, open, { ...mai, crops: ['coffee'] }],
  ['notYourCrop', claim, open, { ...mai, roles: ['farmer'] }],
  ['ownQuestion', claim, open, asker],
  ['taken', claim, claimed, nam],
  ['taken', release, claimed, nam],
  ['taken', postAnswer('Khác'), claimed, nam],
  ['taken', markFinal, answered, nam],
  ['notClaimed', postAnswer('Khác'), open, mai],
  ['alreadyAnswered', release, answered, mai],
  ['noAnswer', markFinal, claimed, mai],
  ['final', postAnswer('Khác'), final, mai],
  ['closed', postAnswer('Khác'), closed, mai],
  ['notYourQuestion', close, answered, mai],
])('refuses with %s', (reason, move, question, actor) => {
  expect(move(question, actor, 2 * DAY_MS).fault).toBe(`experts.fault.${reason}`);
});

test.each([
  ['open', open, 2, ['asker'], []],
  ['claimed', claimed, 2, ['asker', 'mai'], ['mai']],
  ['lapsed', claimed, 3, ['asker'], []],
  ['answered', answered, 3, ['asker', 'mai'], ['mai']],
  ['final', final, 3, ['asker', 'mai'], []],
  ['expired', answered, 15, [], []],
])('who may write once it is %s', (_name, question, day, writers, answerers) => {
  const who = may =>
    ['asker', 'mai', 'nam'].filter(uid => may(question, uid, day * DAY_MS));
  expect([who(mayFollowUp), who(mayAnswer)]).toEqual([writers, answerers]);
});
