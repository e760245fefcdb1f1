import { Firestore, Query } from 'firebase-admin/firestore';

import { topicBy } from '../support/forum';
import { setUpServer } from '../support/server';

const server = setUpServer();

const valid = {
  collection: 'topics',
  text: 'lua',
  filters: { crop: null },
  cursor: null,
};
let lan;
let minute;

beforeEach(async () => {
  lan = await server.makeMember({ displayName: 'Quyên' });
  minute = 0;
});

async function post(id, title, fields = {}) {
  const createdAt = new Date(Date.UTC(2027, 0, 1, 0, minute++));
  const made = await server.write(
    `topics/${id}`,
    topicBy(lan, { title, createdAt, ...fields }),
  );
  await server.fire('topicWritten', made);
  return made;
}

const search = (text, input = {}) =>
  server.call('searchPosts', { ...valid, text, ...input }, lan);
const found = async (text, input = {}) =>
  (await search(text, input)).rows.map(row => row.id);

server.testGuards('searchPosts', {
  valid,
  malformed: [
    { ...valid, collection: 'users' },
    { ...valid, filters: { authorId: 'someone' } },
    { ...valid, cursor: '99999999999999_topics_a/b' },
  ],
});

test('ignores marks, case and order, and puts the latest or the exact marks first', async () => {
  await post('beans', 'Đậu đỏ Đắk Lắk');
  await post('chili', 'Giống ớt', { crop: 'chili' });
  await post('om_18', 'Giống OM 18', { crop: 'rice', body: 'Có kháng bệnh không?' });
  await post('coconut', 'Dừa xiêm');
  await post('melon', 'Dưa hấu');

  expect(await found('dau do')).toEqual(['beans']);
  expect(await found('giong ot')).toEqual(['chili']);
  expect(await found('om18 LUA')).toEqual(['om_18']);
  expect(await found('Bệnh'.normalize('NFD'))).toEqual(['om_18']);
  expect(await found('gion')).toEqual(['om_18', 'chili']);
  expect(await found('gion', { filters: { crop: 'chili' } })).toEqual(['chili']);
  expect(await found('dua')).toEqual(['melon', 'coconut']);
  expect(await found('dừa')).toEqual(['coconut', 'melon']);
  expect(await found('?! `*')).toEqual([]);
  expect(await found('constructor')).toEqual([]);
});

test('reaches every match, reading no near miss', async () => {
  await post('both', 'Xoài xen mít');
  await Promise.all(
    Array.from({ length: 50 }, (_, n) =>
      post(`n${n}`, n % 2 ? 'Trồng xoài' : 'Trồng mít'),
    ),
  );
  const queries = jest.spyOn(Query.prototype, 'get');
  const lookUps = jest.spyOn(Firestore.prototype, 'getAll');
  async function readsOf(text) {
    jest.clearAllMocks();
    await search(text);
    const answers = await Promise.all(queries.mock.results.map(({ value }) => value));
    return answers.flatMap(({ docs }) => docs).length + lookUps.mock.calls.flat().length;
  }

  expect(await found('mit xoai')).toEqual(['both']);
  expect([await readsOf('mit xoai'), await readsOf('xoai')]).toEqual([4, 42]);
  const one = await search('xoai');
  const two = await search('xoai', { cursor: one.next });
  expect(new Set([...one.rows, ...two.rows].map(row => row.id)).size).toBe(26);
  expect(two.next).toBeNull();
});

test('follows a post through events that repeat or come late, and names nobody', async () => {
  const made = await post('t', 'Lúa vàng lá');
  const entries = JSON.stringify(await server.list('searchEntries'));
  expect(entries).toContain('"vang":true');
  expect(entries).not.toMatch(new RegExp(`${lan.id}|quy`, 'i'));

  const hidden = await server.write('topics/t', { status: 'hidden' });
  expect(await found('lua')).toEqual([]);
  await server.fire('topicWritten', hidden);
  await server.fire('topicWritten', made);
  expect(await server.list('searchEntries')).toEqual([]);

  const restored = await server.write('topics/t', { status: 'visible' });
  await server.fire('topicWritten', restored);
  const moved = await server.write('topics/t', {
    title: 'Ngô héo',
    createdAt: new Date(),
  });
  for (const write of [moved, hidden, made, restored, moved]) {
    await server.fire('topicWritten', write);
  }
  expect(await server.list('searchEntries')).toHaveLength(1);
  expect([await found('lua'), await found('bap')]).toEqual([[], ['t']]);
});

test('refuses too many words, naming the limit', async () => {
  const input = { ...valid, text: 'a b c d e f g h i j k' };
  expect(await server.refusal('searchPosts', input, lan)).toEqual({
    code: 'invalid-argument',
    fault: 'search.tooLong {"max":10}',
  });
});
