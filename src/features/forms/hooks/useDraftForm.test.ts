import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { clearAfter, FailureError, keepPhoto, setViewer, whilePreparing } from '@/api';

import { startApi } from '../../../../test/app/startApi';

import { useDraftForm } from './useDraftForm';

const schema = z.object({ title: z.string().min(5), photos: z.array(z.any()) });
let phone, write, uid;
let users = 0;

beforeEach(() => {
  phone = startApi();
  write = jest.fn();
  uid = `user${users++}`;
  setViewer({ uid, account: null });
});

async function openForm() {
  const options = {
    name: 'topic',
    schema,
    defaults: { title: '', photos: [] },
    send: async ({ title, photos }, { id, upload }) =>
      write(id, title, await upload(photos)),
    onSent: () => {},
  };
  const { result, unmount } = renderHook(() => useDraftForm(options));
  await act(async () => {});
  return {
    result,
    close: unmount,
    type: (name, value) => act(async () => result.current.form.setValue(name, value)),
    submit: () => act(() => result.current.submit()),
    title: () => result.current.form.getValues('title'),
  };
}

test('a failed form comes back whole, and is sent under the same id without a second upload', async () => {
  const first = await openForm();
  await first.type('title', 'Lúa vàng lá');
  await first.type('photos', [await keepPhoto('AAAA')]);
  write.mockRejectedValueOnce(new FailureError('unreachable'));
  await first.submit();
  expect(first.result.current.failure).toEqual({ kind: 'unreachable' });
  first.close();

  const second = await openForm();
  expect([second.title(), second.result.current.isRestored]).toEqual([
    'Lúa vàng lá',
    true,
  ]);
  await second.submit();
  expect(write.mock.calls[1]).toEqual(write.mock.calls[0]);
  expect(phone.mediaStore.put).toHaveBeenCalledTimes(1);
  second.close();

  expect((await openForm()).title()).toBe('');
});

test('a double tap sends once, and an invalid form not at all', async () => {
  const form = await openForm();
  await form.type('title', 'Lúa');
  await form.submit();
  expect(form.result.current.failure.fault).toBe('forms.checkFields');
  await form.type('title', 'Lúa vàng lá');
  await act(() =>
    Promise.all([form.result.current.submit(), form.result.current.submit()]),
  );
  expect(write).toHaveBeenCalledTimes(1);
});

test('a refused form tells its fields what is wrong', async () => {
  const form = await openForm();
  const callback = jest.fn();
  form.result.current.form.subscribe({ formState: { errors: true }, callback });
  await form.submit();
  expect(callback).toHaveBeenLastCalledWith(
    expect.objectContaining({ isSubmitted: true, errors: { title: expect.anything() } }),
  );
});

test("a draft waits for its owner through a sign-out, and the next user doesn't see it", async () => {
  const form = await openForm();
  await keepPhoto('dropped');
  await form.type('photos', [await keepPhoto('kept')]);
  await form.type('title', 'Lúa vàng lá');
  setViewer({ uid: 'next', account: null });
  form.close();
  await clearAfter(uid, { isGone: false });
  expect([...phone.files.values()]).toEqual(['kept']);
  expect((await openForm()).title()).toBe('');

  setViewer({ uid, account: null });
  expect((await openForm()).title()).toBe('Lúa vàng lá');
});

test('a discarded draft is gone', async () => {
  const form = await openForm();
  await form.type('title', 'Lúa vàng lá');
  await act(async () => form.result.current.discard());
  form.close();
  expect((await openForm()).result.current.isRestored).toBe(false);
});

test('a form sent while a photo is being prepared waits for it', async () => {
  const form = await openForm();
  await form.type('title', 'Lúa vàng lá');
  whilePreparing(async () => {
    await new Promise(resolve => setTimeout(resolve, 20));
    form.result.current.form.setValue('photos', [await keepPhoto('AAAA')]);
  });
  await form.submit();
  expect(write.mock.calls[0][2]).toHaveLength(1);
});
