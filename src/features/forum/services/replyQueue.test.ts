import { act, renderHook } from '@testing-library/react-native';

import {
  createDoc,
  currentViewer,
  FailureError,
  keepPhoto,
  loadLocal,
  setViewer,
} from '@/api';
import { sendAgain } from '@/features/outbox';

import { startApi } from '../../../../test/app/startApi';
import { ReplySender } from '../components/ReplySender';

import { discardQueued, queueReply, replyQueue } from './replyQueue';
import { sendQueued } from './sendQueued';

jest.mock('@/api/firestore/write');

let phone, uid;
let users = 0;

function signIn(id) {
  setViewer({ uid: id, account: { id, roles: [], termsAcceptedAt: 1 } });
}
const queue = (id, photos = []) => queueReply({ id, topicId: 't', body: id, photos });
const stages = async () => (await loadLocal(replyQueue, uid)).map(({ stage }) => stage);
const written = () => createDoc.mock.calls.map(([path]) => path);

beforeEach(() => {
  createDoc.mockReset();
  phone = startApi();
  signIn((uid = `user${users++}`));
});

test('a bad link holds the queue in order, and a refusal fails one reply alone', async () => {
  await Promise.all(['a', 'b', 'c'].map(id => queue(id)));
  createDoc
    .mockRejectedValueOnce(new FailureError('denied'))
    .mockRejectedValueOnce(new FailureError('unreachable'));

  expect(await sendQueued(uid)).toEqual({ kind: 'unreachable' });
  expect(await stages()).toEqual(['failed', 'waiting', 'waiting']);

  await sendQueued(uid);
  await sendAgain(replyQueue, 'a');
  await sendQueued(uid);
  expect(written()).toEqual([...'abbca'].map(id => `replies/${id}`));
  expect(await stages()).toEqual(['sent', 'sent', 'sent']);
});

test('a photo goes up once, and is taken back with a refused reply', async () => {
  const photo = await keepPhoto('bytes');
  await queue('a', [photo]);
  createDoc
    .mockRejectedValueOnce(new FailureError('offline'))
    .mockRejectedValueOnce(new FailureError('denied'));
  await sendQueued(uid);
  await sendQueued(uid);
  await discardQueued((await loadLocal(replyQueue))[0]);

  expect(phone.mediaStore.put).toHaveBeenCalledTimes(1);
  expect(phone.mediaStore.remove.mock.calls).toEqual([
    [`https://photos.example/a${photo.id}`],
  ]);
  expect(await stages()).toEqual([]);
});

test('a reply under way when the account changes waits for its own author', async () => {
  await queue('a', [await keepPhoto('bytes')]);
  phone.mediaStore.put.mockImplementationOnce(async () => {
    signIn('next');
    return 'https://photos.example/a';
  });
  await sendQueued(uid);
  await sendQueued(currentViewer().uid);
  expect([written(), await loadLocal(replyQueue)]).toEqual([[], []]);

  signIn(uid);
  await sendQueued(uid);
  expect(createDoc.mock.calls).toMatchObject([
    ['replies/a', { body: 'a' }, { authorId: uid }],
  ]);
});

test('new words under the id of a reply that landed go as a reply of their own', async () => {
  await queue('a');
  createDoc.mockRejectedValueOnce(new FailureError('conflict', 'forms.alreadySent'));
  await sendQueued(uid);
  expect([new Set(written()).size, await stages()]).toEqual([2, ['sent']]);
});

test('a silent link is tried again after ever longer waits, until stopped', async () => {
  jest.useFakeTimers();
  createDoc.mockRejectedValue(new FailureError('unreachable'));
  await queue('a');
  const { unmount: stop } = renderHook(ReplySender, { wrapper: phone.wrapper });

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(createDoc).toHaveBeenCalledTimes(3);
  stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(createDoc).toHaveBeenCalledTimes(3);
});
