import { dayOf, formatDay, shiftDay } from '@duocmua/domain/dates';
import { toBuffer } from 'qrcode';

import { expect, test } from '../support/flows';
import { controlsOf } from '../support/flows/controls';
import { decodeQr, giveBatch, holdToCamera } from '../support/flows/trace';
import { eventOn } from '../support/trace';

const TWO_EVENTS = [
  eventOn('2026-12-30', 'harvest'),
  eventOn('2026-09-18', 'sowing', { note: '<b>Sạ hàng</b>' }),
];
const IN_ORDER = [
  /Gieo trồng · 18\/09\/2026.*<b>Sạ hàng<\/b>/s,
  /Thu hoạch · 30\/12\/2026/,
];

const inDays = days => formatDay(shiftDay(dayOf(Date.now()), days));
const eventsOn = page => page.getByTestId('events').getByRole('listitem');
const isFilming = page =>
  page.evaluate(() => window.streams.some(({ active }) => active));

test('acceptance 12: scanning the QR code that the app drew shows both events in date order', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const member = await makeMember();
  const code = await giveBatch(admin, member.id, TWO_EVENTS);
  const producer = await openApp({ as: member, path: `/t/${code}` });
  await controlsOf(producer).button('trace.qr.title').click();
  const drawn = await producer.page
    .getByRole('img', { name: 'Mã QR của lô' })
    .screenshot();

  const buyer = await openApp({ as: null, path: '/trace' });
  const { button, field } = controlsOf(buyer);
  await holdToCamera(buyer.page, drawn);
  await buyer.page.getByRole('button', { name: 'Quét mã QR' }).click();
  await expect(eventsOn(buyer.page)).toHaveText(IN_ORDER);
  await expect(button('trace.addEvent')).toHaveCount(0);
  await expect.poll(() => isFilming(buyer.page)).toBe(false);
  await button('common.back').click();
  await expect(field('trace.code')).toBeVisible();
});

test('the shared picture, the link and a printed label open the timeline with scripts off', async ({
  openApp,
  admin,
  browser,
}) => {
  const code = await giveBatch(admin, 'producer', TWO_EVENTS);
  const phone = await openApp({ as: null, path: `/t/${code}/qr` });
  const { button } = controlsOf(phone);
  const [picture] = await Promise.all([
    phone.page.waitForEvent('download'),
    button('trace.qr.sharePicture').click(),
  ]);
  const address = await decodeQr(await picture.path());
  await button('trace.qr.shareLink').click();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toContain(address);

  const page = await browser.newPage({ javaScriptEnabled: false, deviceScaleFactor: 3 });
  await page.goto(address);
  await expect(page.getByRole('listitem')).toHaveText(IN_ORDER);
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Print QR labels' }).click();
  expect(await decodeQr(await page.getByRole('img').first().screenshot())).toBe(address);
  const printed = await page.pdf({ preferCSSPageSize: true });
  expect(printed.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await page.close();
});

test('a season is logged over a lossy link, warned of, corrected and withdrawn', async ({
  openApp,
}) => {
  const phone = await openApp({ path: '/batches', language: 'en' });
  const { page } = phone;
  const { button } = controlsOf(phone);
  const fill = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await page.getByRole('button', { name: 'Create a batch' }).click();
  await fill('Product', 'Cải ngọt');
  await fill('Harvest date', inDays(3));
  await page.getByRole('checkbox', { name: 'VietGAP' }).click();
  const link = await phone.spoilLink({ loseResponses: 1, times: 1, only: /saveBatch/ });
  await button('common.save').click();
  await expect(page.getByTestId('batch')).toContainText(/Planned harvest.*VietGAP/);
  expect(link.lost).toBe(1);
  const address = page.url();

  await button('trace.addEvent').click();
  await page.getByRole('radio', { name: 'Spraying' }).click();
  await fill('Pre-harvest interval', '7');
  await expect(page.getByRole('alert')).toContainText(inDays(7));
  await button('common.save').click();
  await button('trace.form.saveAnyway').click();
  await expect(eventsOn(page)).toHaveText([/7 days/]);
  await page.getByRole('button', { name: 'Edit Spraying' }).click();
  await button('trace.removeEvent').click();
  await button('common.delete').click();
  await button('common.more').click();
  await button('trace.editBatch').click();
  await fill('Product', 'Cải xanh');
  await button('common.save').click();
  await expect(page.getByTestId('corrections')).toContainText(
    /was “Cải ngọt”.*removed this event/,
  );
  await expect(eventsOn(page)).toHaveText([/Removed/]);

  await expect(button('trace.addEvent')).toBeVisible();
  await button('common.back').click();
  await expect(page.getByTestId('batch-row')).toHaveText([/Cải xanh/]);
  await page.getByTestId('batch-row').click();
  await button('common.more').click();
  await button('trace.deleteBatch').click();
  await button('common.delete').click();
  await expect(page.getByText('You have no batches yet')).toBeVisible();
  await phone.restart(address);
  await expect(page.getByText('This record was withdrawn')).toBeVisible();
});

test('a harvest date saved in Vietnam reads the same in every time zone, and offline', async ({
  openApp,
}) => {
  const producer = await openApp({
    path: '/batches/new',
    timezoneId: 'Asia/Ho_Chi_Minh',
  });
  const showsDate = ({ page }) =>
    expect(page.getByTestId('batch')).toContainText('thu hoạch08/01/2027');
  await producer.page.getByRole('textbox', { name: 'Sản phẩm' }).fill('Nếp');
  await producer.page.getByRole('textbox', { name: 'Ngày thu hoạch' }).fill('8/1/2027');
  await controlsOf(producer).button('common.save').click();
  await showsDate(producer);
  for (const timezoneId of ['UTC', 'America/Los_Angeles']) {
    await showsDate(await openApp({ as: null, path: producer.page.url(), timezoneId }));
  }
  await producer.goOffline();
  await producer.restart();
  await showsDate(producer);
});

test('a foreign QR code, a refused camera, a broken link and an unknown code each say so', async ({
  openApp,
}) => {
  const phone = await openApp({ as: null, path: '/t/ABCDE', language: 'en' });
  const { page } = phone;
  const { button, field, text } = controlsOf(phone);
  const scan = page.getByRole('button', { name: 'Scan a QR code' });
  await expect(page.getByText('This link is broken')).toBeVisible();
  await button('trace.otherCode').click();

  await holdToCamera(page, await toBuffer('https://other.example/t/ABCDE23456'));
  await scan.click();
  await expect(text('trace.fault.notOurs')).toBeVisible();
  await button('common.back').click();
  await expect.poll(() => isFilming(page)).toBe(false);

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await scan.click();
  await expect(text('trace.scanner.denied')).toBeVisible();
  await button('trace.scanner.type').click();
  await field('trace.code').fill('abcde 23456');
  await button('trace.lookUp').click();
  await expect(page.getByText('No batch has this code')).toBeVisible();
});
