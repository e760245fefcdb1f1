import { latestOf } from './latestOf';
import { linesOf } from './lines';

const NOON = Date.UTC(2027, 0, 8, 5);

test('a phone ten minutes fast keeps the server’s order, with the pending message last', () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOON + 600_000);
  const landed = [
    { id: 'second', fromId: 'seller', sentAt: NOON + 1000 },
    { id: 'first', fromId: 'buyer', sentAt: NOON },
  ];
  const queued = [
    { id: 'first', stage: 'sending' },
    { id: 'third', stage: 'waiting' },
  ];
  const lines = linesOf(landed, queued, { uid: 'buyer', seenUpTo: 0 }).reverse();
  expect(lines.map(({ _id, sentAt, progress }) => [_id, sentAt, progress])).toEqual([
    ['first', NOON, null],
    ['second', NOON + 1000, null],
    ['third', null, 'waiting'],
  ]);
});

test('the inbox shows the newest copy of a thread, whichever came last', () => {
  const unread = { id: 'a', lastAt: 9, buyerReadAt: 0, sellerReadAt: 0 };
  const read = { ...unread, sellerReadAt: 9 };
  const other = { ...unread, id: 'b', lastAt: 12 };
  expect(latestOf([read, unread, other])).toEqual([other, read]);
});
