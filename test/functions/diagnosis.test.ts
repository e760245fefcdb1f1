import { DAY_MS } from '@duocmua/domain/dates';

import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const classify = jest.fn();
const server = setUpServer({ classifier: { classify } });
const GONE = { code: 'not-found', fault: 'diagnosis.fault.gone' };

const rustAt = confidence => ({
  outcome: 'problem',
  reason: null,
  ranked: [{ label: 'rust', confidence }],
});
const encoded = async options => (await testPhoto(options)).toString('base64');
const storedPhotos = () =>
  [...server.bucket.files.keys()]
    .filter(key => !key.includes('thumb'))
    .map(key => `${server.settings.photoBaseUrl}/${key}`);

let farmer;
let base64;
beforeEach(async () => {
  classify.mockReset().mockResolvedValue(rustAt(0.9));
  [farmer, base64] = await Promise.all([server.makeMember(), encoded()]);
});

const diagnose = (photoId = 'a') =>
  server.call('diagnose', { photoId, crop: 'coffee', base64 }, farmer);
const save = id => server.call('saveDiagnosis', { id, base64 }, farmer);
const handOff = (id, photo) =>
  server.call('handOffDiagnosis', { id, questionId: 'q', base64: photo }, farmer);
const remove = async id =>
  server.fire('diagnosisWritten', await server.write(`diagnoses/${id}`, null));

server.testGuards('diagnose', {
  valid: { photoId: 'a', crop: 'rice', base64: '' },
  malformed: [{ photoId: 'a', crop: 'wheat', base64: '' }],
});
server.testGuards('saveDiagnosis', { valid: { id: 'd', base64: '' } });
server.testGuards('handOffDiagnosis', {
  valid: { id: 'd', questionId: 'q', base64: null },
});

test('records the result once and stores no photo', async () => {
  const diagnosis = await diagnose();

  expect(diagnosis).toMatchObject({
    userId: farmer.id,
    doubt: null,
    results: [{ name: { en: 'Coffee leaf rust' }, confidence: 0.9 }],
    photoUrl: null,
  });
  expect(await diagnose()).toEqual(diagnosis);
  expect(await server.list('diagnoses')).toEqual([diagnosis]);
  expect(storedPhotos()).toEqual([]);
});

test('holds the 0.3 floor whatever the classifier concludes', async () => {
  classify.mockResolvedValue(rustAt(0.2));
  expect(await diagnose()).toMatchObject({ doubt: 'lowConfidence', results: [] });
});

test.each([
  ['an empty file', async () => '', 'notAPhoto'],
  ['text', async () => btoa('%PDF-1.7 not a photo'), 'notAPhoto'],
  ['a GIF', () => encoded({ format: 'gif' }), 'notAPhoto'],
  ['half a JPEG', async () => base64.slice(0, base64.length / 2), 'notAPhoto'],
  ['1,601 px', () => encoded({ width: 1601 }), 'tooLarge'],
  ['3 MB', async () => base64.padEnd(4_000_000, 'A'), 'tooLarge'],
])('refuses %s before the model sees it', async (_name, upload, reason) => {
  const input = { photoId: 'a', crop: 'rice', base64: await upload() };
  expect(await server.refusal('diagnose', input, farmer)).toEqual({
    code: 'invalid-argument',
    fault: `photos.${reason}`,
  });
  expect(classify).not.toHaveBeenCalled();
  expect(await server.list('diagnoses')).toEqual([]);
});

test('saving stores the photo once, and a late repeat of the diagnosis leaves it saved', async () => {
  const { id } = await diagnose();
  const saved = await save(id);

  expect(saved.discardAt).toBeNull();
  expect([await save(id), await diagnose()]).toEqual([saved, saved]);
  expect(storedPhotos()).toEqual([saved.photoUrl]);
});

test.each(['saveDiagnosis', 'handOffDiagnosis'])(
  '%s takes only the diagnosed photo, from its owner, within the day',
  async name => {
    const input = { id: (await diagnose()).id, questionId: 'q', base64 };

    expect(
      await server.refusal(
        name,
        { ...input, base64: await encoded({ width: 700 }) },
        farmer,
      ),
    ).toEqual({
      code: 'invalid-argument',
      fault: 'diagnosis.fault.otherPhoto',
    });
    expect(await server.refusal(name, input, await server.makeMember())).toEqual(GONE);
    server.clock.advance(DAY_MS);
    expect(await server.refusal(name, input, farmer)).toEqual(GONE);
    expect(storedPhotos()).toEqual([]);
  },
);

test('the sweep takes unsaved results after a day, and no others', async () => {
  await diagnose('old');
  const saved = await save((await diagnose('saved')).id);
  server.clock.advance(DAY_MS);
  const fresh = await diagnose('fresh');

  await server.runJob('sweepDiagnoses');

  expect((await server.list('diagnoses')).map(({ id }) => id)).toEqual(
    [saved.id, fresh.id].sort(),
  );
});

test("a question's copy of a saved photo outlives the diagnosis", async () => {
  const saved = await save((await diagnose()).id);
  const { photoUrl, summary } = await handOff(saved.id, null);

  expect(summary).toEqual({
    crop: 'coffee',
    doubt: null,
    results: [{ name: { vi: 'Gỉ sắt', en: 'Coffee leaf rust' }, confidence: 0.9 }],
  });
  expect(storedPhotos()).toEqual([saved.photoUrl, photoUrl]);

  await server.write('questions/q', { photoUrls: [photoUrl] });
  await remove(saved.id);
  expect(storedPhotos()).toEqual([photoUrl]);
});

test('a photo handed off for a question never sent goes with the result', async () => {
  const { id } = await diagnose();
  const { photoUrl } = await handOff(id, base64);
  await handOff(id, base64);
  expect(storedPhotos()).toEqual([photoUrl]);

  await remove(id);
  expect(storedPhotos()).toEqual([]);
});
