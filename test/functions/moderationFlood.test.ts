import { HOUR_MS } from '@duocmua/domain/dates';
import { HOURLY_LIMITS } from '@duocmua/domain/moderation';

import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();
const ELEVEN = Date.parse('2027-01-08T11:00+07:00');

const SENT = {
  topics: ['watchTopics', 'topics', 'authorId'],
  replies: ['watchReplies', 'replies', 'authorId'],
  questions: ['watchQuestions', 'questions', 'askerId'],
  followUps: ['watchFollowUps', 'followUps', 'authorId'],
  listings: ['watchListings', 'listings', 'sellerId'],
  messages: ['watchMessages', 'threads/t1/messages', 'fromId', 'sentAt'],
  reports: ['reportWritten', 'reports', 'reporterId'],
};

let member;
beforeEach(async () => {
  server.clock.set('2027-01-08T09:20+07:00');
  member = await server.makeMember();
});

function send(kind, id, at = server.clock.now()) {
  const [name, collection, sender, time = 'createdAt'] = SENT[kind];
  const after = {
    [sender]: member.id,
    [time]: new Date(at),
    targetType: 'topic',
    targetId: 't1',
  };
  return server.fire(name, { path: `${collection}/d${id}`, after });
}

const many = (count, make) => Array.from({ length: count }, (_one, index) => make(index));
const pausedUntil = async () => (await server.read(`users/${member.id}`)).pausedUntil;

test.each(Object.keys(HOURLY_LIMITS))(
  'one too many %s pauses the sender, and a repeated event does not',
  async kind => {
    await send(kind, 1);
    const [{ id }] = await server.list('floodCounts');
    await server.write(`floodCounts/${id}`, {
      marks: many(HOURLY_LIMITS[kind] - 1, String),
    });
    await send(kind, 'last');
    await send(kind, 'last');
    expect(await pausedUntil()).toBeNull();
    await send(kind, 'extra');
    expect(await pausedUntil()).toBe(ELEVEN);
  },
);

test('an offline queue that delivers 50 replies at once pauses nobody', async () => {
  await Promise.all(many(100, index => send('replies', index % 50)));
  expect((await server.list('floodCounts'))[0].marks).toHaveLength(50);
  expect(await pausedUntil()).toBeNull();
});

test('a flood is told once until when, is refused until then, and leaves no trace', async () => {
  const upload = [
    'putPhoto',
    { id: 'p1', base64: (await testPhoto()).toString('base64') },
    member,
  ];
  await Promise.all(many(HOURLY_LIMITS.topics + 3, index => send('topics', index)));
  expect(await server.list('notices')).toMatchObject([
    { kind: 'paused', subject: expect.stringContaining('11:00') },
  ]);
  expect((await server.refusal(...upload)).fault).toMatch(/^failure.paused.*11/);

  server.clock.set(ELEVEN);
  await server.call(...upload);
  await server.runJob('sweepFloodCounts');
  expect(await server.list('floodCounts')).toEqual([]);
});

test('events that an outage held up count in the hour when they were sent', async () => {
  const now = server.clock.now();
  await Promise.all(
    many(HOURLY_LIMITS.topics + 10, index =>
      send('topics', index, now - (index % 2) * HOUR_MS),
    ),
  );
  expect(await pausedUntil()).toBeNull();
});

test.each(['topics', 'replies', 'listings'])(
  'a new id in %s is noted as used',
  async kind => {
    await send(kind, 1);
    await send(kind, 1);
    expect(await server.list('usedIds')).toEqual([{ id: `${kind}_d1` }]);
  },
);
