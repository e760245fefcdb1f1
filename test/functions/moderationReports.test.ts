import { bylineOf } from '@duocmua/domain/accounts';
import { POST_COLLECTIONS, reportPath } from '@duocmua/domain/moderation';

import { readUpload, storePhoto } from '../../functions/src/photos';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();
const TOPIC = { targetType: 'topic', targetId: 'p1' };
const ALREADY_REVIEWED = {
  code: 'failed-precondition',
  fault: 'moderation.fault.alreadyReviewed',
};

let author;
let editor;
beforeEach(async () => {
  author = await server.makeMember();
  editor = await server.makeMember({ roles: ['farmer', 'editor'] });
});

function post({ targetType, targetId } = TOPIC, more = {}) {
  const own = {
    topic: {
      ...bylineOf(author),
      title: 'Urê nửa giá',
      body: 'Cọc trước',
      crop: 'rice',
      status: 'visible',
    },
    reply: { ...bylineOf(author), topicId: 't1', body: 'Cọc trước', status: 'visible' },
    listing: {
      sellerId: author.id,
      sellerName: author.displayName,
      sellerAvatarUrl: null,
      title: 'Urê nửa giá',
      description: 'Cọc trước',
      status: 'active',
      hidden: false,
    },
  };
  return server.write(`${POST_COLLECTIONS[targetType]}/${targetId}`, {
    ...own[targetType],
    photoUrls: [],
    hiddenReason: null,
    createdAt: new Date(),
    ...more,
  });
}

const write = (reporterId, target = TOPIC, reason = 'scam') =>
  server.write(reportPath(reporterId, target), {
    ...target,
    reporterId,
    reason,
    resolved: false,
    createdAt: new Date(),
  });

async function report(reporters, target = TOPIC) {
  for (const reporter of reporters) {
    await server.fire('reportWritten', await write(reporter, target));
  }
}

async function decision(choice, target = TOPIC) {
  const [{ queuedAt }] = await server.list('reportedPosts');
  return { ...target, queuedAt, decision: choice };
}

async function deliverLog() {
  for (const { id, ...after } of await server.list('auditLog')) {
    await server.fire('actRecorded', { path: `auditLog/${id}`, after });
  }
  return (await server.list('notices')).map(({ kind }) => kind).sort();
}

test.each([
  ['topic', { status: 'hidden' }, { status: 'visible' }, { type: 'topic', id: 'p1' }],
  ['reply', { status: 'hidden' }, { status: 'visible' }, { type: 'topic', id: 't1' }],
  [
    'listing',
    { status: 'active', hidden: true },
    { status: 'active', hidden: false },
    { type: 'listing', id: 'p1' },
  ],
])(
  'the third report hides a %s, and an editor restores it',
  async (targetType, hidden, shown, place) => {
    const target = { targetType, targetId: 'p1' };
    const { path } = await post(target);
    await report(['a', 'b', 'b'], target);
    expect(await server.read(path)).toMatchObject(shown);
    expect(server.mail.sent).toEqual([]);

    await server.fire('reportWritten', await write('c', target, 'spam'));
    expect(await server.read(path)).toMatchObject({ ...hidden, hiddenReason: 'scam' });
    expect(await server.list('notices')).toMatchObject([
      { userId: author.id, kind: 'postHidden', target: place, actorId: null },
    ]);
    expect(await server.list('reportedPosts')).toMatchObject([
      {
        authorName: author.displayName,
        text: 'Cọc trước',
        reasons: [
          { reason: 'scam', count: 2 },
          { reason: 'spam', count: 1 },
        ],
      },
    ]);

    await server.call('reviewPost', await decision('restore', target), editor);
    expect(await server.read(path)).toMatchObject({ ...shown, hiddenReason: null });
    expect(await server.list('reportedPosts')).toEqual([]);
    expect(await deliverLog()).toEqual(['postHidden', 'postRestored']);
  },
);

test('the operator gets one mail, with no name in it, however the events repeat', async () => {
  await post();
  const events = await Promise.all(['a', 'b', 'c'].map(id => write(id)));
  await Promise.all(events.map(event => server.fire('reportWritten', event)));
  await server.fire('reportWritten', events[0]);
  await report(['d']);
  expect(server.mail.sent).toMatchObject([
    { to: server.settings.operatorEmail, text: expect.stringContaining('topics/p1') },
  ]);
  expect(JSON.stringify(server.mail.sent)).not.toContain(author.displayName);
  expect((await server.read(`users/${author.id}`)).unreadNotices).toBe(1);
});

test('a mail server that is down delays the mail, but not the hiding', async () => {
  await post();
  await report(['a', 'b']);
  jest.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('down'));
  const third = await write('c');
  await expect(server.fire('reportWritten', third)).rejects.toThrow('down');
  expect((await server.read('topics/p1')).status).toBe('hidden');
  await server.fire('reportWritten', third);
  expect(server.mail.sent).toHaveLength(1);
});

test('a restored post is hidden again only by three new people', async () => {
  await post();
  const late = await write('a');
  await report(['b', 'c']);
  const restore = await decision('restore');
  await server.call('reviewPost', restore, editor);
  await server.fire('reportWritten', late);
  expect(await server.list('reportedPosts')).toEqual([]);

  server.clock.advance(1000);
  await report(['d', 'e']);
  expect((await server.read('topics/p1')).status).toBe('visible');
  await report(['f']);
  // A retry of the first review says nothing about the new reports.
  await server.call('reviewPost', restore, editor);
  expect((await server.read('topics/p1')).status).toBe('hidden');
  expect(server.mail.sent).toHaveLength(2);
});

test('keeping a post that was never hidden tells its author nothing', async () => {
  await post();
  await report(['a']);
  await server.call('reviewPost', await decision('restore'), editor);
  expect(await server.list('auditLog')).toMatchObject([{ action: 'postKept' }]);
  expect(await deliverLog()).toEqual([]);
});

test('removing a topic takes its photos, replies and reports, and is recorded once', async () => {
  const upload = await readUpload((await testPhoto()).toString('base64'));
  const { path, after } = await post(TOPIC, {
    photoUrls: [await storePhoto(server, author.id, 'p1', upload)],
  });
  await server.write('replies/r1', { topicId: 'p1' });
  await report(['a', 'b', 'c']);
  const remove = await decision('remove');
  await server.call('reviewPost', remove, editor);
  await server.call('reviewPost', remove, editor);
  await server.fire('topicWritten', { path, before: after });
  await server.fire('watchTopics', { path, before: after });

  for (const collection of ['topics', 'replies', 'reports', 'reportedPosts']) {
    expect(await server.list(collection)).toEqual([]);
  }
  expect(server.bucket.files.size).toBe(0);
  expect(await server.list('auditLog')).toMatchObject([
    {
      action: 'postRemoved',
      editorId: editor.id,
      userId: author.id,
      subject: 'Urê nửa giá',
    },
  ]);
  expect(await deliverLog()).toEqual(['postHidden', 'postRemoved']);
});

test('of two editors who disagree, the second is told so', async () => {
  await post();
  await report(['a']);
  const restore = await decision('restore');
  await server.call('reviewPost', restore, editor);
  expect(
    await server.refusal('reviewPost', { ...restore, decision: 'remove' }, editor),
  ).toEqual(ALREADY_REVIEWED);
  expect(await server.read('topics/p1')).not.toBeNull();
});

test('a post that nobody reported cannot be removed', async () => {
  await post();
  expect(
    await server.refusal(
      'reviewPost',
      { ...TOPIC, queuedAt: 0, decision: 'remove' },
      editor,
    ),
  ).toEqual(ALREADY_REVIEWED);
});

test("its author's delete clears a post's reports, a late one too", async () => {
  await post();
  await report(['a']);
  await server.fire('watchTopics', await server.write('topics/p1', null));
  expect(await server.list('reports')).toEqual([]);
  await report(['b']);
  expect(await server.list('reports')).toEqual([]);
  expect(await server.list('reportedPosts')).toEqual([]);
});

test('the queue follows an edit, and keeps a hidden post whose reporters have left', async () => {
  const target = { targetType: 'listing', targetId: 'p1' };
  const { path } = await post(target);
  await report(['a', 'b', 'c'], target);
  await server.fire('watchListings', await server.write(path, { title: 'Urê Cà Mau' }));
  expect(await server.list('reportedPosts')).toMatchObject([{ title: 'Urê Cà Mau' }]);
  for (const id of ['a', 'b', 'c']) {
    await server.fire('reportWritten', await server.write(reportPath(id, target), null));
  }
  expect(await server.list('reportedPosts')).toMatchObject([
    { hiddenAt: server.clock.now() },
  ]);
});

server.testGuards('reviewPost', {
  role: 'editor',
  valid: { ...TOPIC, queuedAt: 1, decision: 'remove' },
  malformed: [
    { targetType: 'user', targetId: 'p1', queuedAt: 1, decision: 'remove' },
    { ...TOPIC, targetId: 'a/b', queuedAt: 1, decision: 'remove' },
  ],
});
