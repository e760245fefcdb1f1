import {
  PHOTO_LIMITS,
  photoKey,
  thumbnailOf,
  UNUSED_PHOTO_MS,
} from '@duocmua/domain/photos';
import sharp from 'sharp';

import { copyPhoto, removeAllPhotos, removePhotos } from '../../functions/src/photos';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();
const { files } = server.bucket;

let member;
beforeEach(async () => {
  member = await server.makeMember();
});

const inputOf = async (bytes, id = 'a') => ({
  id,
  base64: (await bytes).toString('base64'),
});
const put = async (bytes = testPhoto(), id = 'a', caller = member) =>
  (await server.call('putPhoto', await inputOf(bytes, id), caller)).url;
const keyOf = url => photoKey(url, server.settings.photoBaseUrl);
const keysOf = (...urls) => urls.flatMap(url => [keyOf(url), thumbnailOf(keyOf(url))]);

test('a photo is stored upright, with no metadata, under a key without the uid', async () => {
  const tagged = await testPhoto({ orientation: 6, position: true });
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  const url = await put(tagged);
  expect(url).not.toContain(member.id);
  const stored = await Promise.all(
    keysOf(url).map(key => sharp(files.get(key)).metadata()),
  );
  expect(stored).toMatchObject([
    { format: 'jpeg', width: 600, height: 800 },
    { format: 'jpeg', width: 300, height: 400 },
  ]);
  expect(stored.map(({ exif }) => exif)).toEqual([undefined, undefined]);
});

test.each(['srgb', 'b-w', 'rgb16', 'grey16'])(
  'a clear %s PNG becomes a white JPEG',
  async space => {
    const create = { width: 9, height: 9, channels: 4, background: '#0000' };
    const url = await put(sharp({ create }).toColourspace(space).png().toBuffer());
    const pixels = await sharp(files.get(keyOf(url)))
      .raw()
      .toBuffer();
    expect(Math.min(...pixels)).toBeGreaterThan(250);
  },
);

test('the thumbnail of even the busiest photo is at most 12 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const url = await put(
    sharp({ create: { width: 400, height: 400, channels: 3, noise } })
      .jpeg()
      .toBuffer(),
  );
  expect(files.get(thumbnailOf(keyOf(url))).length).toBeLessThanOrEqual(12_000);
});

test('a repeated upload is stored once, while another id or picture gets its own key', async () => {
  const url = await put();
  expect(await put()).toBe(url);
  expect(files.size).toBe(2);
  await put(testPhoto(), 'b');
  await put(testPhoto({ width: PHOTO_LIMITS.maxSide }));
  expect(files.size).toBe(6);
});

test.each([
  ['nothing', 'notAPhoto', () => Buffer.alloc(0)],
  [
    'an SVG',
    'notAPhoto',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a WebP', 'notAPhoto', () => testPhoto({ format: 'webp' })],
  ['a JPEG header alone', 'notAPhoto', async () => (await testPhoto()).subarray(0, 20)],
  ['a JPEG cut short', 'notAPhoto', async () => (await testPhoto()).subarray(0, -2000)],
  ['1,601 px', 'tooLarge', () => testPhoto({ height: 1601 })],
  [
    'a byte over 2 MB',
    'tooLarge',
    async () => Buffer.concat([await testPhoto()], PHOTO_LIMITS.maxBytes + 1),
  ],
  ['9 MB', 'tooLarge', () => Buffer.alloc(9_000_000)],
])('%s is refused as %s', async (_name, reason, make) => {
  expect(await server.refusal('putPhoto', await inputOf(make()), member)).toEqual({
    code: 'invalid-argument',
    fault: `photos.${reason}`,
  });
  expect(files.size).toBe(0);
});

test("nobody removes or copies another's photo", async () => {
  const theirs = await put(testPhoto(), 'a', await server.makeMember());
  const own = await put();
  for (const url of [theirs, own.replace(/\w+\.jpg$/, `../${keyOf(theirs)}`)]) {
    await server.call('removePhoto', { url }, member);
    expect(await copyPhoto(server, member.id, 'b', url)).toBeNull();
  }
  await server.call('removePhoto', { url: own }, member);
  expect([...files.keys()]).toEqual(keysOf(theirs));
});

test('an edit removes only the photos that it dropped', async () => {
  const [kept, dropped] = [await put(), await put(testPhoto(), 'b')];
  await removePhotos(server, member.id, [kept, dropped], { except: [kept] });
  expect([...files.keys()]).toEqual(keysOf(kept));
});

test('a copy is made once, and outlives the original', async () => {
  const url = await put();
  const copy = await copyPhoto(server, member.id, 'question', url);
  expect(await copyPhoto(server, member.id, 'question', url)).toBe(copy);
  await removePhotos(server, member.id, [url]);
  expect([...files.keys()]).toEqual(keysOf(copy));
  expect(await copyPhoto(server, member.id, 'later', url)).toBeNull();
});

test("emptying a prefix takes every page of it, and leaves others' photos", async () => {
  const theirs = await put(testPhoto(), 'a', await server.makeMember());
  await put();
  const { list } = server.bucket;
  jest
    .spyOn(server.bucket, 'list')
    .mockImplementation(async prefix => (await list(prefix)).slice(0, 1));
  await removeAllPhotos(server, member.id);
  expect([...files.keys()]).toEqual(keysOf(theirs));
});

server.testGuards('putPhoto', { valid: () => inputOf(testPhoto()) });
server.testGuards('removePhoto', { valid: { url: 'a.jpg' } });

test('a photo that no document uses goes a week after its last upload', async () => {
  const [listed, single, resent] = await Promise.all(
    [...'abcd'].map(id => put(testPhoto(), id)),
  );
  await server.write('replies/r', { authorId: member.id, photoUrls: [listed] });
  await server.write(`users/${member.id}`, { avatarUrl: single });

  server.clock.advance(UNUSED_PHOTO_MS - 1);
  await server.runJob('sweepUploads');
  expect(files.size).toBe(8);

  await put(testPhoto(), 'c');
  server.clock.advance(1);
  await server.runJob('sweepUploads');
  expect([...files.keys()].sort()).toEqual(keysOf(listed, single, resent).sort());
  expect(await server.list('uploads')).toMatchObject([{ url: resent }]);
});
