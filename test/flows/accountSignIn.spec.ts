import { MINUTE_MS } from '@duocmua/domain/dates';
import { formatPhone } from '@duocmua/domain/signIn';

import { devServices } from '../../dev/functions/services';
import { challengeRef } from '../../functions/src/signIn/challenges';
import { expect, smsCode, test, unique, uniqueId, uniquePhone } from '../support/flows';
import {
  acceptAndFinish,
  askForCode,
  button,
  chooseAccount,
  field,
  fillProfile,
} from '../support/flows/account';
import { layout } from '../support/stack';

test('a wrong code and an expired one each say so, and a new one returns to where I was', async ({
  openApp,
  makeMember,
}) => {
  const member = await makeMember();
  const phone = await openApp({ as: null, path: '/referrals' });
  const { page, t } = phone;
  const code = field(phone, 'account.code.label');
  await button(phone, 'common.signIn').click();
  await askForCode(phone, member.phone);
  const first = await smsCode(member.phone);
  await code.fill(first === '000000' ? '111111' : '000000');
  await expect(
    page.getByText(t('account.fault.codeWrong', { triesLeft: 4 })),
  ).toBeVisible();

  const services = devServices({ ...layout, clock: Date });
  await challengeRef(services, member.phone).update({
    sentAtMs: Date.now() - 5 * MINUTE_MS,
  });
  await page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await code.fill(first);
  await expect(page.getByText(t('account.fault.codeExpired'))).toBeVisible();

  await button(phone, 'account.code.resend').click();
  await expect(page.getByText(t('account.code.resent'))).toBeVisible();
  await code.fill(await smsCode(member.phone, 2));
  await expect(page.getByText(member.referralCode)).toBeVisible();
});

test('sign-in outlasts an unreachable service, a restart and a lost answer', async ({
  openApp,
}) => {
  const number = uniquePhone();
  const phone = await openApp({ as: null, path: '/sign-in' });
  const { page, t } = phone;
  await askForCode(phone, '028 3822 1234');
  await expect(page.getByText(t('account.fault.landline'))).toBeVisible();

  const link = await phone.spoilLink({ dropRequests: 1, only: /sendCode/ });
  await askForCode(phone, number);
  await expect(page.getByText(t('failure.advice.unreachable'))).toBeVisible();
  link.heal();
  await button(phone, 'account.signIn.sendCode').click();
  await field(phone, 'account.code.label').waitFor();

  await phone.restart();
  await expect(page.getByText(formatPhone(number))).toBeVisible();
  const lossy = await phone.spoilLink({ loseResponses: 1, only: /verifyCode/, times: 1 });
  await field(phone, 'account.code.label').fill(await smsCode(number));
  await expect(page.getByText(t('account.referral.question'))).toBeVisible();
  expect(lossy.lost).toBe(1);
});

test('a sign-up with Google survives a restart with no connection', async ({
  openApp,
}) => {
  const name = unique('Anh Hai');
  const phone = await openApp({ as: null, path: '/sign-in' });
  await button(phone, 'account.signIn.google').click();
  await chooseAccount(phone, `${uniqueId()}@example.com`);
  await button(phone, 'common.skip').click();
  await fillProfile(phone, name);
  await acceptAndFinish(phone);

  await phone.goOffline();
  await phone.restart('/');
  await button(phone, 'shell.openMenu').click();
  await expect(phone.page.getByRole('button', { name })).toContainText('Sóc Trăng');
});
