import { act, renderHook } from '@testing-library/react-native';

import { createDoc, FailureError, fetchPage, removeDoc, setViewer } from '@/api';

import { startApi } from '../../../../test/app/startApi';

import { useLike, useLikeMarks } from './useLike';

jest.mock('@/api/firestore/write');
jest.mock('@/api/firestore/fetch');

let wrapper;
let users = 0;

beforeEach(() => {
  [createDoc, removeDoc, fetchPage].forEach(mock => mock.mockReset());
  fetchPage.mockResolvedValue({ rows: [] });
  ({ wrapper } = startApi());
  const id = `user${users++}`;
  setViewer({ uid: id, account: { id, termsAcceptedAt: 1 } });
});

function button(id, likeCount = 3) {
  const draw = jest.fn(useLike);
  const { result, rerender } = renderHook(draw, {
    wrapper,
    initialProps: { id, likeCount },
  });
  return {
    draws: () => draw.mock.calls.length,
    shows: () => [result.current.isLiked, result.current.count],
    tap: () =>
      act(async () => {
        result.current.toggle();
      }),
    serverCounts: count => rerender({ id, likeCount: count }),
  };
}

async function listOf(ids, savedAt = Date.now()) {
  const posts = ids.map(id => ({ id }));
  renderHook(() => useLikeMarks(posts, savedAt), { wrapper });
  await act(async () => {});
}

function held(mock) {
  const request = {};
  mock.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(request, { resolve, reject })),
  );
  return request;
}

test('a like shows at once, draws one button, and is undone by a failure', async () => {
  const [liked, other] = [button('a'), button('b')];
  const write = held(createDoc);
  await liked.tap();
  expect(liked.shows()).toEqual([true, 4]);

  await act(async () => write.reject(new FailureError('offline')));
  expect(liked.shows()).toEqual([false, 3]);
  expect(other.draws()).toBe(1);
});

test.each([
  [5, [true, 4], 0],
  [6, [false, 3], 1],
])('the last of %i quick taps wins', async (taps, shown, removals) => {
  const like = button('a');
  const write = held(createDoc);
  for (let tap = 0; tap < taps; tap += 1) {
    await like.tap();
  }
  await act(async () => write.resolve());

  expect(like.shows()).toEqual(shown);
  expect([createDoc.mock.calls.length, removeDoc.mock.calls.length]).toEqual([
    1,
    removals,
  ]);
});

test("a like counts once, and a later reading of the server's count stands", async () => {
  await listOf(['a']);
  const like = button('a');
  await like.tap();
  like.serverCounts(4);
  expect(like.shows()).toEqual([true, 4]);

  like.serverCounts(3);
  await listOf(['a'], Date.now() + 60_000);
  expect(like.shows()).toEqual([true, 3]);
});

test('marks come in one request, and a slow one undoes no tap', async () => {
  const [earlier, tapped] = [button('a'), button('b')];
  const marks = held(fetchPage);
  await listOf(['a', 'b']);
  await tapped.tap();
  await act(async () => marks.resolve({ rows: [{ collection: 'topics', postId: 'a' }] }));
  await listOf(['a', 'b']);

  expect([earlier.shows(), tapped.shows()]).toEqual([
    [true, 3],
    [true, 4],
  ]);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});
