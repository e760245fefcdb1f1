import { formatDay } from '@duocmua/domain/dates';
import { REGION_CODES } from '@duocmua/domain/places';

import { publishRecords, reviewRecords } from '../../functions/src/prices';
import { expect, test, unique } from '../support/flows';
import { daysAgo, priceRecord, priceTable } from '../support/prices';

async function given({ db }, records) {
  const store = { db, clock: Date };
  const { concerns } = await reviewRecords(store, records);
  await publishRecords(store, { records, confirmed: concerns.map(({ id }) => id) });
}

const EDITOR = { roles: ['farmer', 'editor'] };
const button = (page, name) => page.getByRole('button', { name });

test('acceptance 7: urea at 10,000 and then 10,500 shows +500 in the Mekong region', async ({
  openApp,
  admin,
}) => {
  await given(admin, [priceRecord(1, 10_000), priceRecord(0, 10_500)]);
  const { page, t, goOffline, restart } = await openApp({
    as: null,
    path: '/prices',
    timezoneId: 'America/Los_Angeles',
  });
  await page.getByRole('tab', { name: t('prices.category.fertilizer') }).click();
  await page.getByRole('combobox', { name: t('common.region') }).selectOption('mekong');
  const urea = button(page, /^Urê 10\.500/);
  await expect(urea).toContainText('+500');
  await expect(urea).toContainText('Đại lý Ô Môn');

  await urea.click();
  await expect(page.getByRole('img', { name: /^Biểu đồ giá/ })).toBeVisible();
  await expect(page.getByTestId('highest')).toContainText('10.500');
  await expect(page.getByTestId('lowest')).toContainText('10.000');
  await expect(
    page.getByText(t('prices.change.since', { day: formatDay(daysAgo(1)) })),
  ).toBeVisible();

  await button(page, t('common.back')).click();
  await expect(page).toHaveURL(/\/prices$/);
  await goOffline();
  await restart();
  await expect(urea).toContainText('+500');
});

test('the tab starts in the member’s region and remembers another', async ({
  openApp,
  makeMember,
}) => {
  const member = await makeMember({ province: '01', regionCode: 'north' });
  const { page, t, restart } = await openApp({ as: member, path: '/prices' });
  const region = page.getByRole('combobox', { name: t('common.region') });
  await expect(region).toHaveValue('north');
  await region.selectOption('mekong');
  await page.getByRole('searchbox').fill('dam sa');
  await expect(button(page, /^Đạm SA/)).toContainText(t('prices.stale'));
  await expect(button(page, /^Urê Cà Mau/)).toBeHidden();
  await restart();
  await expect(region).toHaveValue('mekong');
});

test('a guest’s tab starts in the region that Home showed', async ({ openApp }) => {
  const { page, t } = await openApp({
    as: null,
    permissions: ['geolocation'],
    geolocation: { latitude: 12.67, longitude: 108.04 },
  });
  await expect(
    page.getByRole('heading', { name: 'Tây Nguyên', exact: true }),
  ).toBeVisible();
  await page.getByRole('tab', { name: t('shell.tabs.Prices') }).click();
  await expect(page.getByRole('combobox', { name: t('common.region') })).toHaveValue(
    'highlands',
  );
});

test('an editor pastes 200 rows that a guest then sees', async ({
  openApp,
  makeMember,
}) => {
  const name = unique('Khoai');
  const records = Array.from({ length: 200 }, (_, at) =>
    priceRecord(0, 10_000 + at * 100, {
      category: 'produce',
      item: `${name} loại ${Math.floor(at / 5)}`,
      regionCode: REGION_CODES[at % 5],
    }),
  );
  const table = priceTable(records);
  const { page, t, spoilLink } = await openApp({
    as: await makeMember(EDITOR),
    path: '/prices',
  });
  await button(page, t('prices.table.title')).click();
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    table.replace('\t10500\t', '\t10.5\t'),
  );
  await button(page, t('prices.table.paste')).click();
  const box = page.getByRole('textbox', { name: t('prices.table.label') });
  await expect(box).toHaveValue(/^Loại/);
  await button(page, t('prices.preview.title')).click();
  await expect(page.getByText(t('prices.preview.row', { row: 7 }))).toBeVisible();
  await expect(page.getByText(t('validation.wholeDong', { text: '10.5' }))).toBeVisible();

  await button(page, t('common.back')).click();
  await box.fill(table);
  await button(page, t('prices.preview.title')).click();
  const publish = button(page, t('prices.preview.publish', { count: 200 }));
  await expect(publish).toBeDisabled();
  await page
    .getByRole('checkbox', { name: t('prices.preview.confirm.newItem', { count: 40 }) })
    .click();
  const link = await spoilLink({ loseResponses: 1, times: 1, only: /publishPrices/ });
  await publish.click();
  await expect(page.getByText(t('prices.published', { count: 200 }))).toBeVisible();
  expect(link.lost).toBe(1);

  const guest = await openApp({ as: null, path: '/prices' });
  await guest.page.getByRole('tab', { name: t('prices.category.produce') }).click();
  await guest.page.getByRole('searchbox').fill(`${name} loai 39`);
  await expect(button(guest.page, `${name} loại 39`)).toContainText(/29\.900.*—/);
});

test('an editor adds, corrects and deletes a record, and the change follows', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const first = priceRecord(1, 4_000, { item: unique('Phân bò') });
  await given(admin, [first]);
  const { page, t } = await openApp({
    as: await makeMember(EDITOR),
    path: '/editor/prices/new',
    language: 'en',
  });
  const field = column =>
    page.getByRole('textbox', { name: t(`prices.column.${column}`), exact: true });
  await field('item').fill(first.item.replace('Phân bò', 'phan bo'));
  await page.getByRole('button', { name: first.item, exact: true }).click();
  await field('unit').fill('kg');
  await field('price').fill('41k');
  await field('source').fill('Cờ Đỏ');
  await page.getByRole('button', { name: t('prices.form.submit'), exact: true }).click();
  await expect(page.getByText('(+925%)')).toBeVisible();
  await button(page, t('prices.form.confirm')).click();

  await page.getByRole('searchbox').fill(first.item);
  await button(page, `${first.item} 41,000`).click();
  const menu = button(
    page,
    t('prices.history.recordActions', { day: formatDay(daysAgo(0)) }),
  );
  await menu.click();
  await button(page, t('prices.form.correctTitle')).click();
  await field('price').fill('4.100');
  await button(page, t('common.save')).click();
  await button(page, t('prices.form.confirm')).click();
  await expect(page.getByText('+100 (+2.5%)')).toBeVisible();

  await menu.click();
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await expect(page.getByText(t('prices.history.onePoint'))).toBeVisible();
  await button(page, t('common.back')).click();
  await expect(button(page, `${first.item} 4,000`)).toContainText('—');
});

test('the last sheet asks about a jump, and keeps its edits through a restart', async ({
  openApp,
  makeMember,
}) => {
  const { page, t, restart } = await openApp({
    as: await makeMember(EDITOR),
    path: '/editor/prices/last',
  });
  await page.getByRole('radio', { name: 'Miền Bắc' }).click();
  const urea = page.getByRole('textbox', { name: 'Urê Ninh Bình' });
  await expect(urea).toHaveValue('560.000 – 620.000');
  await urea.fill('900k');
  await button(page, t('prices.preview.title')).click();
  await expect(
    page.getByRole('checkbox', {
      name: t('prices.preview.confirm.jump', { count: 1, percent: 30 }),
    }),
  ).toBeVisible();
  await expect(page.getByText(/thành 900\.000/)).toBeVisible();
  await button(page, t('common.back')).click();
  await expect(urea).toHaveValue('900k');

  await button(page, t('common.back')).click();
  await expect(page).toHaveURL(/\/prices$/);
  await restart();
  await button(page, t('prices.table.title')).click();
  await button(page, t('prices.sheet.open')).click();
  await expect(urea).toHaveValue('900k');
  await button(page, t('forms.discard')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('forms.discard') })
    .click();
  await expect(urea).toHaveValue('560.000 – 620.000');
});
