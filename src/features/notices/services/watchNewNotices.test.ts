import { watchRows } from '@/api';

import { watchNewNotices } from './watchNewNotices';

jest.mock('@/api', () => ({
  watchRows: jest.fn(() => jest.fn()),
  defineSource: jest.fn(),
}));
jest.useFakeTimers();

const deliver = times =>
  watchRows.mock.lastCall[1](
    Object.entries(times).map(([id, createdAt]) => ({ id, createdAt })),
  );

function start(backlog) {
  const heard = [];
  watchNewNotices('u1', notices => heard.push(...notices.map(({ id }) => id)));
  deliver(backlog);
  return heard;
}

test("what is new is judged by the server's times, and the backlog costs one read", () => {
  watchRows.mockClear();
  expect(start({ old: 5 })).toEqual([]);
  const [[first], [second]] = watchRows.mock.calls;
  expect(first.limit).toBe(1);
  expect(second.where).toContainEqual(['createdAt', '>', new Date(5)]);
});

test('each notice is heard once, oldest first, and again only when it is raised again', () => {
  const heard = start({});
  deliver({ chat: 2, reply: 1 });
  deliver({ chat: 2, reply: 1 });
  deliver({ chat: 3, reply: 1 });
  expect(heard).toEqual(['reply', 'chat', 'chat']);
});

test('a listener that fails starts again, and neither repeats nor misses a notice', () => {
  const heard = start({});
  deliver({ before: 1 });
  const [, , fail] = watchRows.mock.lastCall;
  watchRows.mockClear();
  fail();
  jest.runOnlyPendingTimers();
  deliver({ meanwhile: 2, before: 1 });
  expect(heard).toEqual(['before', 'meanwhile']);
});
