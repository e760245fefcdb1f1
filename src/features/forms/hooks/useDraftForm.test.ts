import { UNUSED_PHOTO_MS } from '@duocmua/domain/photos';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import {
  clearAfter,
  FailureError,
  keepPhoto,
  sentPhoto,
  setViewer,
  whilePreparing,
} from '@/api';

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

async function openForm(more = {}) {
  const options = {
    name: 'topic',
    schema,
    defaults: { title: '', photos: [] },
    send: async ({ title, photos }, { id, upload }) =>
      write(id, title, await upload(photos)),
    onSent: () => {},
    ...more,
  };
  const { result, rerender, unmount } = renderHook(changes =>
    useDraftForm({ ...options, ...changes }),
  );
  await act(async () => {});
  return {
    result,
    close: unmount,
    change: changes => act(async () => rerender(changes)),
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

async function failOnce() {
  const form = await openForm();
  await form.type('title', 'Lúa vàng lá');
  await form.type('photos', [await keepPhoto('AAAA')]);
  write.mockRejectedValueOnce(new FailureError('unreachable'));
  await form.submit();
  return form;
}

function expectOwnIdAndPhoto() {
  const [[id, , [url]], , [lastId, title, urls]] = write.mock.calls;
  expect([title, urls.length]).toEqual(['Lúa vàng lá', 1]);
  expect(lastId).not.toBe(id);
  expect(urls).not.toContain(url);
}

test('a draft whose post landed unseen and was deleted goes as a new post', async () => {
  const form = await failOnce();
  write.mockRejectedValueOnce(new FailureError('denied'));
  await form.submit();
  expect(form.result.current.failure).toBeNull();
  expectOwnIdAndPhoto();
});

test('a draft changed after it landed unseen says so, and can then be sent', async () => {
  const form = await failOnce();
  write.mockRejectedValueOnce(new FailureError('conflict', 'forms.alreadySent'));
  await form.submit();
  expect(form.result.current.failure.fault).toBe('forms.alreadySent');
  await form.submit();
  expectOwnIdAndPhoto();
});

test('a photo that the server may have swept up is uploaded again', async () => {
  const form = await failOnce();
  const later = Date.now() + UNUSED_PHOTO_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  await form.submit();
  clock.mockRestore();
  expect(phone.mediaStore.put).toHaveBeenCalledTimes(2);
  expect(write.mock.calls[1]).toEqual(write.mock.calls[0]);
});

test("a post whose photo is still going up isn't sent as the next user", async () => {
  phone.mediaStore.put.mockImplementationOnce(async () => {
    setViewer({ uid: 'next', account: null });
    return 'https://photos.example/a';
  });
  await failOnce();
  expect(write).not.toHaveBeenCalled();
});

describe('a form that edits a record', () => {
  const [a, b, c] = ['a', 'b', 'c'].map(sentPhoto);
  const record = { title: 'Lúa OM18', photos: [a, b] };

  test('follows the record when a newer copy arrives, and keeps what was typed', async () => {
    const form = await openForm({ isEdit: true, defaults: record });
    await form.type('title', 'Lúa OM18 khô');
    await form.change({ defaults: { title: 'Lúa tươi', photos: [c] } });
    await form.submit();
    expect(write.mock.calls[0].slice(1)).toEqual(['Lúa OM18 khô', ['c']]);
  });

  test("an old draft neither undoes another phone's edit nor brings back its deleted photo", async () => {
    const first = await openForm({ isEdit: true, defaults: record });
    await first.type('photos', [a, b, c]);
    first.close();
    const second = await openForm({
      isEdit: true,
      defaults: { title: 'Lúa tươi', photos: [b] },
    });
    await second.submit();
    expect(write.mock.calls[0].slice(1)).toEqual(['Lúa tươi', ['b', 'c']]);
  });

  test('leaves no draft when only the record changed', async () => {
    const defaults = { title: 'Lúa tươi', photos: [] };
    const form = await openForm({ isEdit: true, defaults: record });
    await form.change({ defaults });
    form.close();
    expect((await openForm({ isEdit: true, defaults })).result.current.isRestored).toBe(
      false,
    );
  });
});
