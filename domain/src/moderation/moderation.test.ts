import { countReasons, queueRank, toReportReason } from '.';

test('the commonest reason leads, and the graver one wins a tie', () => {
  expect(countReasons(['scam', 'spam', 'spam'])).toEqual([
    { reason: 'spam', count: 2 },
    { reason: 'scam', count: 1 },
  ]);
  expect(countReasons(['other', 'spam', 'harmful'])[0].reason).toBe('harmful');
});

test('hidden posts lead the queue, and then the oldest', () => {
  const [old, recent] = [Date.UTC(2027, 0), Date.UTC(2099, 0)];
  const ranks = [
    queueRank(old, true),
    queueRank(recent, true),
    queueRank(old, false),
    queueRank(old + 1, false),
  ];
  expect([...new Set(ranks)].sort((a, b) => a - b)).toEqual(ranks);
});

test('a reason that this version of the app does not know still has words', () => {
  expect(toReportReason('scam')).toBe('scam');
  expect(toReportReason('somethingNewer')).toBe('other');
});
