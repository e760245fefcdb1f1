import { DAY_MS } from '@duocmua/domain/dates';
import { blockId } from '@duocmua/domain/moderation';

import { notify } from '../../functions/src/notices';
import { setUpServer } from '../support/server';

const server = setUpServer();

let member;
beforeEach(async () => {
  member = await server.makeMember();
});

const tell = (key, more) =>
  notify(server, {
    userId: member.id,
    key,
    kind: 'reply',
    target: { type: 'topic', id: key },
    subject: 'Lúa bị vàng lá',
    ...more,
  });
const mark = (input, caller = member) => server.call('markNoticesRead', input, caller);
const unread = async () => (await server.read(`users/${member.id}`)).unreadNotices;

test('twenty events, each delivered twice and all at once, count twenty', async () => {
  await Promise.all(
    Array.from({ length: 40 }, (_event, index) => tell(`r${index % 20}`)),
  );
  expect(await server.list('notices')).toHaveLength(20);
  expect(await unread()).toBe(20);
});

test('a repeated event leaves a read notice read', async () => {
  await tell('a');
  await mark({ targetId: 'a' });
  await tell('a');
  expect(await unread()).toBe(0);
});

test('a later message raises the one notice again, and an earlier one does not', async () => {
  await tell('thread', { raiseAt: 1000 });
  await tell('thread', { raiseAt: 3000 });
  expect(await unread()).toBe(1);
  await mark({ targetId: 'thread' });
  await tell('thread', { raiseAt: 2000 });
  await tell('thread', { raiseAt: 3000 });
  expect(await unread()).toBe(0);
  await tell('thread', { raiseAt: 4000 });
  expect(await server.list('notices')).toMatchObject([
    { createdAt: 4000, isRead: false },
  ]);
  expect(await unread()).toBe(1);
});

test('nothing goes to a missing account, a former member or the actor', async () => {
  await tell('a', { userId: 'gone' });
  await tell('b', { userId: null });
  await tell('c', { actorId: member.id });
  expect(await server.list('notices')).toEqual([]);
  expect(await server.read('users/gone')).toBeNull();
});

test('only its reader marks a notice', async () => {
  await tell('a');
  const [{ id }] = await server.list('notices');
  await mark({ id }, await server.makeMember());
  expect(await server.list('notices')).toMatchObject([{ isRead: false }]);
  await mark({ id });
  expect(await unread()).toBe(0);
});

test('marking all spares what came after the reader looked', async () => {
  await Promise.all([tell('a'), tell('b')]);
  const upTo = server.clock.now();
  server.clock.advance(1);
  await tell('c');
  await mark({ upTo });
  expect(await unread()).toBe(1);
});

test("a notice follows its actor's name", async () => {
  const actor = await server.makeMember();
  await tell('a', { actorId: actor.id, actorName: actor.displayName });
  await server.fire(
    'accountWritten',
    await server.write(`users/${actor.id}`, { displayName: 'Cô Bảy' }),
  );
  expect(await server.list('notices')).toMatchObject([{ actorName: 'Cô Bảy' }]);
});

test("a blocked person's reply is silent, but their answer as an expert is not", async () => {
  await server.write(`blocks/${blockId(member.id, 'pest')}`, { userId: member.id });
  await tell('a', { actorId: 'pest' });
  await tell('b', { actorId: 'pest', kind: 'answer' });
  expect(await server.list('notices')).toMatchObject([{ kind: 'answer' }]);
});

test('a read notice goes after 90 days, and an unread one stays', async () => {
  await Promise.all([tell('read'), tell('unread')]);
  await mark({ targetId: 'read' });
  server.clock.advance(90 * DAY_MS);
  await server.runJob('sweepNotices');
  expect(await server.list('notices')).toHaveLength(2);
  server.clock.advance(1);
  await server.runJob('sweepNotices');
  expect(await server.list('notices')).toMatchObject([{ isRead: false }]);
});

server.testGuards('markNoticesRead', {
  valid: { id: 'a' },
  malformed: [{}, { id: 'a/b' }, { upTo: 1e18 }],
});
