import { act, renderHook, waitFor } from '@testing-library/react-native';

import {
  defineSource,
  FailureError,
  loadSource,
  patchRow,
  patchValue,
  putRow,
  putValue,
  refreshSources,
  setViewer,
  useList,
  useRead,
} from '@/api';

import { startApi } from '../../../test/app/startApi';

let phone;
let count = 0;

beforeEach(() => {
  phone = startApi();
});

const source = (fetch, more = {}) =>
  defineSource({
    name: `source${count++}`,
    scope: 'public',
    fetch: jest.fn(fetch),
    ...more,
  });
const open = hook => renderHook(hook, { wrapper: phone.wrapper });
const never = () => new Promise(() => {});
const pages = async (_args, cursor) =>
  cursor
    ? { rows: [{ id: 'b' }, { id: 'c' }], next: null }
    : { rows: [{ id: 'a' }, { id: 'b' }], next: 'more' };
const ids = screen => screen.result.current.rows.map(row => row.id).join('');

test('a screen seen before has content on its first render, with no answer awaited', async () => {
  const news = source(async () => 'saved');
  await loadSource(news, null);
  news.fetch.mockImplementation(never);
  const seen = [];
  open(() => seen.push(useRead(news, null).data));
  expect(seen[0]).toBe('saved');
  await waitFor(() => expect(news.fetch).toHaveBeenCalledTimes(2));
});

test('a failed refresh keeps the copy, and the link coming back renews it', async () => {
  const news = source(async () => 'old');
  await loadSource(news, null);
  news.fetch.mockRejectedValue(new FailureError('offline'));
  const screen = open(() => useRead(news, null));
  await waitFor(() => expect(screen.result.current.failure).toEqual({ kind: 'offline' }));
  expect(screen.result.current.data).toBe('old');

  news.fetch.mockResolvedValue('new');
  act(() => phone.setOnline(true));
  await waitFor(() =>
    expect(screen.result.current).toMatchObject({ data: 'new', failure: null }),
  );
});

test("one user's copy is never shown to the next", async () => {
  const mixes = source(async () => 'of A', { scope: 'personal' });
  setViewer({ uid: 'A', account: null });
  const screen = open(() => useRead(mixes, null));
  await waitFor(() => expect(screen.result.current.data).toBe('of A'));
  mixes.fetch.mockImplementation(never);
  await act(async () => setViewer({ uid: 'B', account: null }));
  expect(screen.result.current).toMatchObject({ data: undefined, isLoading: true });
});

test('a fresh copy costs no request until the user changes its source', async () => {
  const forecast = source(async () => 'sunny', { freshForMs: 60_000 });
  await loadSource(forecast, null);
  await loadSource(forecast, null);
  expect(forecast.fetch).toHaveBeenCalledTimes(1);
  await new Promise(resolve => setTimeout(resolve, 5));
  refreshSources(forecast);
  await loadSource(forecast, null);
  expect(forecast.fetch).toHaveBeenCalledTimes(2);
});

test('the oldest copies leave the phone, but never a pinned one', async () => {
  const article = source(async id => `body ${id}`, { keep: 2, pinned: async () => [1] });
  for (const id of [1, 2, 3, 4, 5]) {
    await loadSource(article, id);
  }
  await waitFor(() =>
    expect([...phone.disk.values()].join().match(/body \d/g)).toEqual([
      'body 1',
      'body 4',
      'body 5',
    ]),
  );
});

test("an answer that set out before the user's change doesn't undo it", async () => {
  const likes = source(async () => 0);
  await loadSource(likes, null);
  let answer;
  likes.fetch
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)))
    .mockResolvedValue(1);
  const screen = open(() => useRead(likes, null));
  await waitFor(() => expect(likes.fetch).toHaveBeenCalledTimes(2));
  await act(() => patchValue(likes, null, n => n + 1));
  await act(async () => answer(0));
  await waitFor(() => expect(likes.fetch).toHaveBeenCalledTimes(3));
  expect(screen.result.current.data).toBe(1);
});

test('a list pages without repeats, and a failed page can be tried again', async () => {
  const topics = source(pages);
  const screen = open(() => useList(topics, null));
  await waitFor(() => expect(screen.result.current.hasMore).toBe(true));
  topics.fetch.mockRejectedValueOnce(new FailureError('unreachable'));
  act(() => screen.result.current.loadMore());
  await waitFor(() =>
    expect(screen.result.current.moreFailure).toEqual({ kind: 'unreachable' }),
  );
  expect([ids(screen), screen.result.current.failure]).toEqual(['ab', null]);

  act(() => screen.result.current.loadMore());
  await waitFor(() => expect(ids(screen)).toBe('abc'));
  expect(screen.result.current.hasMore).toBe(false);
});

test('a deleted row leaves the open list and the saved copies of other filters', async () => {
  const topics = source(pages);
  await loadSource(topics, 'rice');
  const all = open(() => useList(topics, 'all'));
  await waitFor(() => expect(ids(all)).toBe('ab'));
  await act(() => patchRow(topics, 'a', () => null));
  topics.fetch.mockImplementation(never);
  const rice = open(() => useList(topics, 'rice'));
  await waitFor(() => expect([ids(all), ids(rice)]).toEqual(['b', 'b']));
});

test('a row opens as old as its list, and never in place of a later copy', async () => {
  const [list, detail] = [source(never), source(never)];
  await putValue(list, null, await pages(), 1000);
  await putValue(detail, 'b', { id: 'b', answer: 'Bón kali' }, 2000);
  const { rows } = open(() => useList(list, null)).result.current;
  await act(() => Promise.all(rows.map(row => putRow(detail, row))));
  expect(
    rows.map(({ id }) => open(() => useRead(detail, id)).result.current),
  ).toMatchObject([
    { data: { id: 'a' }, savedAt: 1000 },
    { data: { answer: 'Bón kali' }, savedAt: 2000 },
  ]);
});
