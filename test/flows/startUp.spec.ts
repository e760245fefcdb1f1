import { expect, test } from '../support/flows';

test('a guest opens the app in Vietnamese, whatever the phone speaks', async ({
  openApp,
}) => {
  const { page } = await openApp({ as: null, locale: 'en-US' });
  await expect(page.getByRole('button', { name: 'Mở menu' })).toBeVisible();
});

test('the sign-in and the language survive a restart with no connection', async ({
  openApp,
  admin,
}) => {
  const { page, t, member, goOffline, goOnline, restart } = await openApp({
    language: 'en',
  });
  await goOffline();
  await restart();
  const bell = page.getByRole('button', { name: t('shell.notices') });
  await expect(bell).toBeVisible();

  // Only someone who is still signed in can read their account.
  await admin.db.doc(`users/${member.id}`).update({ unreadNotices: 7 });
  await goOnline();
  await expect(bell).toHaveText('7');
});
