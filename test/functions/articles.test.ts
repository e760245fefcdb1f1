import { photoKey } from '@duocmua/domain/photos';

import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();
const isStored = url =>
  server.bucket.files.has(photoKey(url, server.settings.photoBaseUrl));

async function photoOf(member, id) {
  const base64 = (await testPhoto()).toString('base64');
  return (await server.call('putPhoto', { id, base64 }, member)).url;
}

async function givenArticle() {
  const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  const urls = await Promise.all(['a', 'b', 'c'].map(id => photoOf(editor, id)));
  const [coverUrl, ...photoUrls] = urls;
  await server.write('articles/a', {
    authorId: editor.id,
    status: 'published',
    coverUrl,
  });
  await server.write('articleBodies/a', { authorId: editor.id, photoUrls });
  return urls;
}

async function fireTwice(trigger, write) {
  await server.fire(trigger, write);
  await server.fire(trigger, write);
}

test('a correction deletes the pictures that it removed, and no others', async () => {
  const urls = await givenArticle();
  await fireTwice(
    'articleWritten',
    await server.write('articles/a', { status: 'draft' }),
  );
  expect(urls.map(isStored)).toEqual([true, true, true]);

  await fireTwice('articleWritten', await server.write('articles/a', { coverUrl: null }));
  const kept = { photoUrls: [urls[2]] };
  await fireTwice('articleBodyWritten', await server.write('articleBodies/a', kept));
  expect(urls.map(isStored)).toEqual([false, false, true]);
});

test("dropping someone else's photo from an article doesn't delete it", async () => {
  await givenArticle();
  const coverUrl = await photoOf(await server.makeMember(), 'theirs');
  await server.write('articles/a', { coverUrl });
  await server.fire('articleWritten', await server.write('articles/a', null));
  expect(isStored(coverUrl)).toBe(true);
});

test('a deleted article takes its body, pictures and bookmarks with it', async () => {
  const urls = await givenArticle();
  const before = await server.read('articleBodies/a');
  await server.write('bookmarks/lan_a', { articleId: 'a' });
  await server.write('bookmarks/lan_b', { articleId: 'b' });

  await fireTwice('articleWritten', await server.write('articles/a', null));
  const after = await server.read('articleBodies/a');
  await server.fire('articleBodyWritten', { path: 'articleBodies/a', before, after });

  expect(after).toBeNull();
  expect(urls.map(isStored)).toEqual([false, false, false]);
  expect(await server.list('bookmarks')).toMatchObject([{ articleId: 'b' }]);
});

test('a late deletion spares an article that was saved again', async () => {
  await givenArticle();
  const deletion = await server.write('articles/a', null);
  await server.write('articles/a', { status: 'draft' });
  await server.fire('articleWritten', deletion);
  expect(await server.read('articleBodies/a')).not.toBeNull();
});

test.each([
  ['published', true],
  ['draft', false],
])("a former member's %s article is kept: %s", async (status, isKept) => {
  await givenArticle();
  await fireTwice(
    'articleWritten',
    await server.write('articles/a', { status, authorId: null }),
  );
  expect((await server.read('articles/a')) !== null).toBe(isKept);
});

test("a former member's text keeps no address of their pictures", async () => {
  const [, picture] = await givenArticle();
  await server.write('articleBodies/a', { bodyMarkdown: `Sạ thưa\n\n![Mạ](${picture})` });
  const purged = await server.write('articleBodies/a', { authorId: null, photoUrls: [] });
  await fireTwice('articleBodyWritten', purged);
  expect((await server.read('articleBodies/a')).bodyMarkdown).toBe('Sạ thưa');
});

server.testGuards('takeDownArticle', { valid: { id: 'a' }, role: 'editor' });

test.each(['demoted', 'purged'])(
  "an editor takes a %s editor's article down, once",
  async fate => {
    const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
    const authorId = fate === 'demoted' ? (await server.makeMember()).id : null;
    await server.write('articles/a', { authorId, status: 'published', title: 'Sạ thưa' });
    await server.call('takeDownArticle', { id: 'a' }, editor);
    await server.call('takeDownArticle', { id: 'a' }, editor);
    expect(await server.read('articles/a')).toMatchObject({ authorId, status: 'draft' });
    expect(await server.list('auditLog')).toMatchObject([
      {
        action: 'articleTakenDown',
        editorId: editor.id,
        userId: authorId,
        subject: 'Sạ thưa',
      },
    ]);
  },
);
