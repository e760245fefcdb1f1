import { formatPhone } from '@duocmua/domain/signIn';

import { expect, test, unique, uniquePhone } from '../support/flows';
import {
  acceptAndFinish,
  button,
  chooseFromMenu,
  field,
  fillProfile,
  signInByCode,
} from '../support/flows/account';

test('acceptance 1: Copy puts the referral code on the clipboard', async ({
  openApp,
}) => {
  const phone = await openApp();
  const { page, t, member } = phone;
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await chooseFromMenu(phone, 'common.copy');
  await expect(page.getByText(t('account.referrals.copied'))).toBeVisible();
  expect(await clipboard()).toBe(member.referralCode);
  expect(await clipboard()).toHaveLength(8);

  await button(phone, 'common.share').click();
  await expect
    .poll(clipboard)
    .toBe(t('account.referrals.invitation', { code: member.referralCode }));

  await page.getByRole('button', { name: member.displayName }).click();
  await expect(page.getByText(member.referralCode), 'a closed menu').toHaveCount(0);
});

test('acceptance 2: a friend who enters my code at sign-up is in my Referrals', async ({
  openApp,
}) => {
  const { page, t, member } = await openApp({ path: '/referrals' });
  await expect(page.getByText(t('account.referrals.none'))).toBeVisible();

  const name = unique('Cô Út');
  const friend = await openApp({ as: null });
  await chooseFromMenu(friend, 'common.signIn');
  await signInByCode(friend, uniquePhone());
  await field(friend, 'account.referral.label').fill(
    ` ${member.referralCode.toLowerCase()}`,
  );
  await button(friend, 'common.continue').click();
  await expect(
    friend.page.getByText(t('account.referral.linked', { name: member.displayName })),
  ).toBeVisible();

  await friend.restart('/');
  await chooseFromMenu(friend, 'common.continue');
  await fillProfile(friend, name);
  await button(friend, 'account.setup.finish').click();
  await expect(friend.page.getByText(t('account.fault.terms'))).toBeVisible();
  await acceptAndFinish(friend);

  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByText(t('account.referrals.total', { count: 1 }))).toBeVisible();
});

test('acceptance 3: my own code is not found, and no referrer is saved', async ({
  openApp,
  admin,
}) => {
  const number = uniquePhone();
  const phone = await openApp({ as: null, path: '/sign-in', language: 'en' });
  await signInByCode(phone, number);
  await field(phone, 'account.referral.label').waitFor();
  const { uid } = await admin.auth.getUserByPhoneNumber(number);
  const stored = async (name: string) =>
    (await admin.db.doc(`users/${uid}`).get()).get(name);

  await field(phone, 'account.referral.label').fill(await stored('referralCode'));
  await button(phone, 'common.continue').click();
  await expect(phone.page.getByText('Code not found')).toBeVisible();
  await button(phone, 'common.skip').click();
  await expect(field(phone, 'account.profile.name')).toBeVisible();
  expect(await stored('referredBy')).toBeNull();

  await button(phone, 'common.back').click();
  await expect(field(phone, 'account.referral.label')).toBeVisible();
});

test('a changed profile shows at once, and signing out asks first', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp({ path: '/profile' });
  const { page, t, member } = phone;
  const name = unique('Bác Năm');
  await expect(page.getByText(formatPhone(member.phone))).toBeVisible();
  await button(phone, 'account.profile.edit').click();
  await fillProfile(phone, name);
  await button(phone, 'photos.add').click();
  await phone.choosePhotos(button(phone, 'photos.choose'));
  await button(phone, 'account.profile.removeAvatar').waitFor();
  await button(phone, 'common.save').click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Lúa, Xoài')).toBeVisible();
  expect((await admin.db.doc(`users/${member.id}`).get()).data()).toMatchObject({
    displayName: name,
    formerProvince: 'soc-trang',
    avatarUrl: expect.stringMatching(/\.jpg$/),
  });

  await button(phone, 'account.signOut.label').click();
  await expect(page.getByText(t('account.signOut.question'))).toBeVisible();
  await button(phone, 'account.signOut.label').last().click();
  await expect(page.getByText(t('account.signOut.done'))).toBeVisible();
  await expect(button(phone, 'shell.openMenu')).toBeVisible();
  await phone.restart('/profile');
  await expect(page.getByText(t('shell.signInTitle'))).toBeVisible();
});

test('the menu says when the account is paused or banned', async ({ openApp, admin }) => {
  const phone = await openApp();
  const { page, t, member } = phone;
  const record = admin.db.doc(`users/${member.id}`);
  await button(phone, 'shell.openMenu').click();
  await record.update({ pausedUntil: new Date('2099-03-01T08:30:00+07:00') });
  await expect(
    page.getByText(t('failure.paused', { until: '08:30 01/03/2099' })),
  ).toBeVisible();
  await record.update({ banned: true });
  await expect(page.getByText(t('account.standing.banned'))).toBeVisible();
  await button(phone, 'legal.contact').click();
  await expect(page.getByText('hotro@duocmua.example')).toBeVisible();
});
