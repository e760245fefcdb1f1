import { formatPhone } from '@duocmua/domain/signIn';

import { controlsOf } from './controls';
import { smsCode } from './standIns';

import type { Phone } from './phone';

export const button = (phone: Phone, key: string) => controlsOf(phone).button(key);

export const field = ({ page, t }: Phone, key: string) =>
  page.getByRole('textbox', { name: t(key) });

export async function chooseFromMenu(phone: Phone, key: string): Promise<void> {
  await button(phone, 'shell.openMenu').click();
  await phone.page
    .getByRole('navigation')
    .getByRole('button', { name: phone.t(key) })
    .click();
}

export async function askForCode(phone: Phone, number: string): Promise<void> {
  await field(phone, 'account.signIn.phone').fill(formatPhone(number));
  await button(phone, 'account.signIn.sendCode').click();
}

export async function signInByCode(phone: Phone, number: string): Promise<void> {
  await askForCode(phone, number);
  await field(phone, 'account.code.label').fill(await smsCode(number));
}

/** Answers the stand-in for Google's and Apple's account chooser. */
export async function chooseAccount({ page }: Phone, email: string): Promise<void> {
  await page.getByLabel('Any e-mail address').fill(email);
  await page.getByRole('button', { name: 'Use this account' }).click();
}

export async function fillProfile(phone: Phone, name: string): Promise<void> {
  const { page, t } = phone;
  await field(phone, 'account.profile.name').fill(name);
  await page.getByRole('searchbox', { name: t('ui.province.search') }).fill('soc trang');
  await page.getByRole('button', { name: /Sóc Trăng/ }).click();
  await page.getByRole('checkbox', { name: 'Xoài' }).click();
}

export async function acceptAndFinish(phone: Phone): Promise<void> {
  await phone.page
    .getByRole('checkbox', { name: phone.t('account.setup.accept') })
    .click();
  await button(phone, 'account.setup.finish').click();
  await button(phone, 'shell.notices').waitFor();
}
