import { setUpLocalServer } from '../../../test/support/localServer';

import { s3Bucket } from './s3Bucket';

const s3 = setUpLocalServer();
const bucket = () =>
  s3Bucket({
    url: `${s3.url}/photos`,
    region: 'hcm',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });
const bytes = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

test('a photo is put signed, typed and cacheable, and again after a passing failure', async () => {
  s3.answers.push({ status: 503 });
  await bucket().put('a/b.jpg', bytes);
  expect(s3.received[1]).toMatchObject({
    method: 'PUT',
    url: '/photos/a/b.jpg',
    body: bytes,
    headers: {
      authorization: expect.stringMatching(
        /^AWS4-HMAC-SHA256 Credential=id\/\d{8}\/hcm\/s3\//,
      ),
      'content-length': '4',
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    },
  });
});

test('a missing file reads as null and removes quietly', async () => {
  s3.answers.push({ status: 200, body: bytes }, { status: 404 }, { status: 404 });
  expect(await bucket().get('a/b.jpg')).toEqual(bytes);
  expect(await bucket().get('a/c.jpg')).toBeNull();
  await bucket().remove('a/c.jpg');
  expect(s3.received[2]).toMatchObject({ method: 'DELETE', url: '/photos/a/c.jpg' });
});

test('lists the keys under a prefix', async () => {
  const contents = ['a/b.jpg', 'a/b.thumb.jpg'].map(
    key => `<Contents><Key>${key}</Key></Contents>`,
  );
  s3.answers.push({
    status: 200,
    body: `<ListBucketResult><KeyCount>2</KeyCount>${contents.join('')}</ListBucketResult>`,
  });
  expect(await bucket().list('a/')).toEqual(['a/b.jpg', 'a/b.thumb.jpg']);
  expect(s3.received[0].url).toBe('/photos/?list-type=2&prefix=a%2F');
});

test.each(['put', 'get', 'remove', 'list'])('a refused %s is an error', async action => {
  s3.answers.push({ status: 403 });
  await expect(bucket()[action]('a/', bytes)).rejects.toThrow(
    'The photo bucket answered 403',
  );
});
