import { earlierQuery, NO_HISTORY, withEarlier, withLatest } from './history';

// Thirty to the millisecond, so that no page can be told from the next by its date.
const thread = total =>
  Array.from({ length: total }, (_args, at) => ({
    id: `m${at}`,
    sentAt: 5 + at / 30,
  })).reverse();
const latest = total => thread(total).slice(0, 20);

function pageBefore(history, total) {
  const { where, limit } = earlierQuery('t', history);
  const rows = thread(total)
    .filter(({ sentAt }) => sentAt < where[0][2])
    .slice(0, limit);
  return { rows, next: rows.length === limit ? 'more' : null };
}

test.each([0, 1, 19, 20, 21, 75])(
  '%s messages that arrive unseen leave no gap',
  missed => {
    const total = 70 + missed;
    const first = withLatest(NO_HISTORY, latest(70));
    let history = withLatest(withEarlier(first, pageBefore(first, 70)), latest(total));
    while (history.hasMore) {
      expect(history.rows).toEqual(thread(total).slice(0, history.rows.length));
      history = withEarlier(history, pageBefore(history, total));
    }
    expect(history.rows).toEqual(thread(total));
  },
);

test('messages that slide out of the live page stay on screen', () => {
  let history = NO_HISTORY;
  for (let total = 1; total <= 45; total += 1) {
    history = withLatest(history, latest(total));
  }
  expect(history).toEqual({ rows: thread(45), hasMore: false });
});

test('a page asked for before a jump is not joined on after it', () => {
  const before = withLatest(NO_HISTORY, latest(50));
  const after = withLatest(before, latest(200));
  expect(withEarlier(after, pageBefore(before, 50))).toBe(after);
});
