import { expect, test, unique } from '../support/flows';
import { controlsOf } from '../support/flows/controls';
import { choosePlant } from '../support/flows/diagnosis';

const ONLY_PHOTO = { position: 1, total: 1 };

test('acceptance 10: confidence 0.2 is "Not sure", and the hand-off pre-fills the photo', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp({ path: '/ask', language: 'en' });
  const { page, t, member } = phone;
  const { button, field, text } = controlsOf(phone);
  const begun = unique('A question in progress');
  await field('experts.question').fill(begun);
  await button('common.back').click();
  await phone.restart('/diagnose');

  await choosePlant(phone, [{ label: 'blast', confidence: 0.2 }]);
  await button('diagnosis.run').click();
  await expect(
    page.getByRole('heading', { name: 'Not sure. Ask an expert' }),
  ).toBeVisible();
  await expect(page.getByText('Rice blast')).toHaveCount(0);

  await button('diagnosis.askExpert').click();
  const photo = page.getByRole('img', { name: t('photos.numbered', ONLY_PHOTO) });
  await expect(photo.locator('img')).toHaveJSProperty('naturalHeight', 599);
  await expect(page.getByRole('radio', { name: 'Rice' })).toBeChecked();
  await expect(field('experts.question')).toHaveValue('');

  // The draft outlasts the unsaved result.
  const { docs } = await admin.db
    .collection('diagnoses')
    .where('userId', '==', member.id)
    .get();
  await docs[0].ref.delete();
  await field('experts.question').fill('What are these spots?');
  await button('experts.send').click();
  await expect(button('photos.view', ONLY_PHOTO)).toBeVisible();
  await expect(text('experts.diagnosisOf', { crop: 'Rice' })).toBeVisible();

  await phone.restart('/questions');
  await button('experts.keepWriting').click();
  await expect(field('experts.question')).toHaveValue(begun);
});

test('an offline photo is kept, then diagnosed, saved, handed off and deleted', async ({
  openApp,
}) => {
  const phone = await openApp({ path: '/diagnose' });
  const { page } = phone;
  const { button, field, text } = controlsOf(phone);
  await choosePlant(phone, [
    { label: 'blast', confidence: 0.72 },
    { label: 'brown-spot', confidence: 0.21 },
  ]);
  await phone.goOffline();
  await button('diagnosis.run').click();
  await expect(text('diagnosis.photoKept')).toBeVisible();
  await phone.restart();
  await phone.goOnline();

  await button('diagnosis.run').click();
  await expect(page.getByRole('heading', { name: 'Đạo ôn (cháy lá)' })).toBeVisible();
  await expect(page.getByText('72%', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Đốm nâu.*21%/ })).toBeVisible();
  await expect(text('diagnosis.advisory')).toBeVisible();
  await button('diagnosis.save').click();
  await expect(text('diagnosis.saved')).toBeVisible();

  await phone.restart('/diagnoses');
  await page.getByRole('button', { name: /Đạo ôn/ }).click();
  await button('diagnosis.askExpert').click();
  await field('experts.question').fill('Có đúng là đạo ôn không?');
  await button('experts.send').click();
  const copy = await button('photos.view', ONLY_PHOTO).locator('img').getAttribute('src');

  await button('common.back').click();
  await button('common.delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t('common.delete') })
    .click();
  await expect(text('diagnosis.history.none')).toBeVisible();
  expect((await page.request.get(copy)).status()).toBe(200);
});

test('a guest searches the pest guide offline, without marks', async ({ openApp }) => {
  const phone = await openApp({ as: null });
  const { page, t } = phone;
  const { button, text } = controlsOf(phone);
  await phone.goOffline();
  await button('shell.openMenu').click();
  await page
    .getByRole('navigation')
    .getByRole('button', { name: t('pests.title') })
    .click();

  await page.getByRole('searchbox').fill('ray nau');
  await expect(page.getByRole('button', { name: /^Gỉ sắt/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^Rầy nâu/ }).click();
  await expect(text('pests.guideOnly')).toBeVisible();
  await expect(text('pests.part.treatment')).toBeVisible();
});
