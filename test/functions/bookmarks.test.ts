import { setUpServer } from '../support/server';

const server = setUpServer();

async function bookmark(member, id, at, status = 'published') {
  await server.write(`articles/${id}`, { title: id, status });
  await server.write(`articleBodies/${id}`, { bodyMarkdown: `Bài ${id}` });
  const fields = { userId: member.id, articleId: id, createdAt: new Date(at) };
  await server.write(`bookmarks/${member.id}_${id}`, fields);
}

server.testGuards('listBookmarks', { valid: { cursor: null } });

test("pages through the caller's own published articles, whole and latest first", async () => {
  const [lan, mai] = [await server.makeMember(), await server.makeMember()];
  await Promise.all([...'abcdefgh'].map((id, at) => bookmark(lan, id, at)));
  await bookmark(lan, 'draft', 20, 'draft');
  await bookmark(mai, 'hers', 30);
  await server.write('articles/g', null);

  const first = await server.call('listBookmarks', { cursor: null }, lan);
  const second = await server.call('listBookmarks', { cursor: first.next }, lan);

  expect(first.rows[0]).toMatchObject({ id: 'h', title: 'h', bodyMarkdown: 'Bài h' });
  expect([...first.rows, ...second.rows].map(({ id }) => id)).toEqual([...'hfedcba']);
  expect(second.next).toBeNull();
});
