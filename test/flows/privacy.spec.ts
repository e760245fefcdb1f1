import { readFile } from 'node:fs/promises';

import { formatDay } from '@duocmua/domain/dates';
import { DELETION_GRACE_MS, purgeDay } from '@duocmua/domain/privacy';

import { expect, runJob, test, uniqueId } from '../support/flows';
import { button, chooseAccount, chooseFromMenu } from '../support/flows/account';
import { revokedAtApple } from '../support/flows/standIns';

test('a banned member exports their data as one JSON file', async ({
  openApp,
  makeMember,
}) => {
  const member = await makeMember({ banned: true });
  const phone = await openApp({ as: member });
  await chooseFromMenu(phone, 'privacy.title');
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    button(phone, 'privacy.export.start').click(),
  ]);

  expect(file.suggestedFilename()).toMatch(/^duoc-mua-[\d-]{10}\.json$/);
  expect(JSON.parse(await readFile(await file.path(), 'utf8')).data).toMatchObject({
    signIn: [{ phoneNumber: member.phone }],
    users: [{ displayName: member.displayName, crops: ['rice'] }],
  });
});

test("a deletion request revokes Apple's token, shows its date and can be cancelled", async ({
  openApp,
  makeMember,
  admin,
}) => {
  const { id } = await makeMember();
  const email = `${uniqueId()}@example.com`;
  await admin.auth.updateUser(id, { email, emailVerified: true });
  const askedAt = async () =>
    (await admin.db.doc(`users/${id}`).get()).get('deletionRequestedAt');
  const phone = await openApp({ as: null, path: '/my-data' });
  await button(phone, 'common.signIn').click();
  await button(phone, 'account.signIn.apple').click();
  await chooseAccount(phone, email);

  await button(phone, 'privacy.deletion.request').click();
  await button(phone, 'privacy.deletion.title').click();
  await chooseAccount(phone, email);
  await button(phone, 'privacy.pending.cancel').waitFor();
  const day = formatDay(purgeDay((await askedAt()).toMillis()));
  await expect(phone.page.getByText(day, { exact: true })).toBeVisible();
  expect(await revokedAtApple()).toContain(`refresh-${email}`);

  await button(phone, 'privacy.pending.cancel').click();
  await expect(button(phone, 'privacy.deletion.request')).toBeVisible();
  expect(await askedAt()).toBeNull();
});

test('a phone that is open during the purge is signed out, and brings nothing back', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const member = await makeMember({
    deletionRequestedAt: Date.now() - DELETION_GRACE_MS,
  });
  const { page, t } = await openApp({ as: member, path: '/my-data' });
  await expect(page.getByText(t('privacy.fault.tooLate'))).toBeVisible();

  await runJob('purgeAccounts');
  await expect(page.getByText(t('shell.signInTitle'))).toBeVisible();
  expect((await admin.db.doc(`users/${member.id}`).get()).exists).toBe(false);
});
