import { FORUM_LIMITS, likePath } from '@duocmua/domain/forum';

import { replyBy, topicBy } from '../support/forum';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();

const at = minute => new Date(Date.UTC(2027, 0, 1, 0, minute));
const twice = (trigger, write) =>
  Promise.all([server.fire(trigger, write), server.fire(trigger, write)]);
const like = (userId, collection, postId) => {
  const target = { collection, postId, topicId: 't' };
  return server.write(likePath(userId, target), { ...target, userId });
};

async function openTopic(fields = {}) {
  const [lan, minh] = await Promise.all([server.makeMember(), server.makeMember()]);
  const made = await server.write(
    'topics/t',
    topicBy(lan, { createdAt: at(0), ...fields }),
  );
  return { lan, minh, made };
}

async function upload(member, id) {
  const base64 = (await testPhoto()).toString('base64');
  return (await server.call('putPhoto', { id, base64 }, member)).url;
}

describe('listTopics', () => {
  const first = { view: 'newest', crop: null, cursor: null };
  const list = (member, input = {}) =>
    server.call('listTopics', { ...first, ...input }, member);

  server.testGuards('listTopics', {
    valid: first,
    malformed: [
      { ...first, cursor: '1:2:a/b' },
      { ...first, view: 'hidden' },
    ],
  });

  test('sorts, filters, and shows a hidden topic to its author alone', async () => {
    const { lan, minh } = await openTopic({ lastActivityAt: at(9), crop: 'rice' });
    await server.write('topics/new', topicBy(minh, { createdAt: at(1) }));
    await server.write(
      'topics/hid',
      topicBy(lan, { createdAt: at(2), status: 'hidden' }),
    );
    const ids = async (member, input) =>
      (await list(member, input)).rows.map(row => row.id);

    expect(await ids(lan, {})).toEqual(['new', 't']);
    expect(await ids(lan, { view: 'active' })).toEqual(['t', 'new']);
    expect(await ids(lan, { crop: 'other' })).toEqual(['new']);
    expect(await ids(lan, { view: 'active', crop: 'rice' })).toEqual(['t']);
    expect(await ids(lan, { view: 'mine' })).toEqual(['hid', 't']);
    expect(await ids(lan, { view: 'mine', crop: 'rice' })).toEqual(['t']);
    expect(await ids(minh, { view: 'mine', uid: lan.id })).toEqual(['new']);
  });

  test('pages through topics of one instant, in small pages of the longest bodies', async () => {
    const lan = await server.makeMember();
    const topic = topicBy(lan, { body: 'ệ'.repeat(FORUM_LIMITS.body.max) });
    await Promise.all(
      Array.from({ length: 25 }, (_, n) => server.write(`topics/t${n}`, topic)),
    );

    const one = await list(lan);
    const two = await list(lan, { cursor: one.next });

    expect(new Set([...one.rows, ...two.rows].map(row => row.id)).size).toBe(25);
    expect([one.rows.length, two.rows.length, two.next]).toEqual([20, 5, null]);
    expect(Buffer.byteLength(JSON.stringify(one))).toBeLessThan(20_000);
  });
});

describe('replies', () => {
  test('one that is hidden and then deleted is counted down once', async () => {
    const { minh } = await openTopic();
    await twice(
      'replyWritten',
      await server.write('replies/a', replyBy(minh, 't', { createdAt: at(1) })),
    );
    const made = await server.write(
      'replies/b',
      replyBy(minh, 't', { createdAt: at(2) }),
    );
    await twice('replyWritten', made);
    expect(await server.read('topics/t')).toMatchObject({
      replyCount: 2,
      lastActivityAt: +at(2),
    });

    await twice('replyWritten', await server.write('replies/b', { status: 'hidden' }));
    await twice('replyWritten', await server.write('replies/b', null));
    await server.fire('replyWritten', made);

    expect(await server.read('topics/t')).toMatchObject({
      replyCount: 1,
      lastActivityAt: +at(1),
    });
  });

  test("the topic's author is told once, and not of their own or a withdrawn reply", async () => {
    const { lan, minh } = await openTopic({ title: 'Lúa vàng lá' });
    await twice('replyWritten', await server.write('replies/a', replyBy(minh, 't')));
    await twice('replyWritten', await server.write('replies/own', replyBy(lan, 't')));
    const late = await server.write('replies/gone', replyBy(minh, 't'));
    await server.write('replies/gone', null);
    await server.fire('replyWritten', late);

    expect(await server.list('notices')).toMatchObject([
      {
        userId: lan.id,
        kind: 'reply',
        target: { type: 'topic', id: 't' },
        subject: 'Lúa vàng lá',
        actorId: minh.id,
      },
    ]);
  });

  test('deleting one takes its likes and photos, and no others', async () => {
    const { lan, minh } = await openTopic();
    const photoUrls = [await upload(minh, 'p')];
    await server.write('replies/a', replyBy(minh, 't', { photoUrls }));
    await Promise.all([like(lan.id, 'replies', 'a'), like(lan.id, 'topics', 't')]);

    await twice('replyWritten', await server.write('replies/a', null));

    expect(await server.list('likes')).toMatchObject([{ postId: 't' }]);
    expect(server.bucket.files.size).toBe(0);
    expect(await server.read('topics/t')).toMatchObject({
      replyCount: 0,
      lastActivityAt: +at(0),
    });
  });
});

describe('likes', () => {
  test('fifty at once count fifty', async () => {
    await openTopic();
    await Promise.all(
      Array.from({ length: 50 }, async (_, n) =>
        server.fire('likeWritten', await like(`fan${n}`, 'topics', 't')),
      ),
    );
    expect(await server.read('topics/t')).toMatchObject({ likeCount: 50 });
  });

  test('one taken back counts for nothing, whichever event comes last', async () => {
    const { lan, minh } = await openTopic();
    await server.write('replies/a', replyBy(minh, 't'));
    await twice('likeWritten', await like(minh.id, 'replies', 'a'));
    const given = await like(lan.id, 'replies', 'a');
    await twice('likeWritten', await server.write(given.path, null));
    await server.fire('likeWritten', given);

    expect(await server.read('replies/a')).toMatchObject({ likeCount: 1 });
    expect(await server.read('topics/t')).toMatchObject({ likeCount: 0 });
  });
});

describe('deleting a topic', () => {
  test('takes its replies, likes, photos and search entry, and late events revive none', async () => {
    const { lan, minh, made } = await openTopic();
    await server.fire('topicWritten', made);
    await server.write('topics/t', { photoUrls: [await upload(lan, 'p')] });
    const photoUrls = [await upload(minh, 'q')];
    const replied = await server.write('replies/a', replyBy(minh, 't', { photoUrls }));
    await server.write('replies/hid', replyBy(minh, 't', { status: 'hidden' }));
    await server.write('replies/elsewhere', replyBy(minh, 'other'));
    const liked = await like(minh.id, 'topics', 't');
    await like(lan.id, 'replies', 'a');

    await twice('topicWritten', await server.write('topics/t', null));
    await twice('replyWritten', { path: replied.path, before: replied.after });
    await server.fire('topicWritten', made);
    await server.fire('replyWritten', replied);
    await server.fire('likeWritten', liked);

    expect(await server.list('replies')).toMatchObject([{ id: 'elsewhere' }]);
    for (const collection of ['topics', 'likes', 'searchEntries', 'notices']) {
      expect(await server.list(collection)).toEqual([]);
    }
    expect(server.bucket.files.size).toBe(0);
  });

  test('spares a topic that has since been sent again under its id', async () => {
    const { lan, minh } = await openTopic();
    await server.write('topics/t', { photoUrls: [await upload(lan, 'p')] });
    const deleted = await server.write('topics/t', null);
    await server.write('topics/t', deleted.before!);
    await server.write('replies/a', replyBy(minh, 't'));

    await server.fire('topicWritten', deleted);

    expect(await server.list('replies')).toHaveLength(1);
    expect(server.bucket.files.size).toBe(2);
  });
});
