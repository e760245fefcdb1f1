import { countReplies, unlisted } from './thread';

const listed = (id, createdAt = 0) => ({ id, createdAt, status: 'visible' });
const queued = (id, stage, listedAfter = null) => ({ id, stage, listedAfter });

test.each([
  ['waits to be sent', [30, 100], [], ['waiting']],
  ['is listed but not counted', [30, 100], [200.4], []],
  ['is counted', [31, 200], [200.4], []],
  ['lies beside one that failed', [30, 100], [], ['failed', 'sent']],
])('a reply adds one to thirty while it %s', (_name, tally, times, stages) => {
  const [replyCount, lastActivityAt] = tally;
  const rows = [...times, 100, 90].map(time => listed('r', time));
  const own = stages.map(stage => queued('q', stage));
  expect(countReplies({ replyCount, lastActivityAt }, rows, own)).toBe(31);
});

test.each([
  ['a sent one stays under an older copy', [queued('a', 'sent', 9)], [], ['a']],
  ['a later copy has the last word', [queued('a', 'sent', 4)], [], []],
  ['one that landed unseen shows once', [queued('a', 'waiting')], ['a'], []],
  [
    'those sent before a listed one lie on an earlier page',
    [queued('a', 'failed'), ...[...'bcd'].map(id => queued(id, 'sent'))],
    ['c'],
    ['a', 'd'],
  ],
])('%s', (_name, queue, ids, shown) => {
  const rows = ids.map(id => listed(id));
  expect(unlisted(queue, rows, 5).map(({ id }) => id)).toEqual(shown);
});
