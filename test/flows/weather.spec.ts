import { DAY_MS, MINUTE_MS } from '@duocmua/domain/dates';
import { findPlace } from '@duocmua/domain/places';

import { expect, test } from '../support/flows';

const isForecast = request =>
  request.url().endsWith('getForecast') && request.method() === 'POST';

async function refreshed({ page, t }) {
  const asked = page.waitForRequest(isForecast);
  const refresh = page.getByRole('button', { name: t('common.refresh') });
  await refresh.click();
  const request = await asked;
  const { result } = await (await request.response()).json();
  await expect(refresh).toBeEnabled();
  return { point: request.postDataJSON().data, fetchedAt: result.fetchedAt };
}

test("acceptance 8: with location denied, the forecast is for the profile's Cần Thơ", async ({
  openApp,
}) => {
  const phone = await openApp();
  const { page, t } = phone;
  await page.getByTestId('today-weather').getByRole('button').click();
  await page.getByRole('button', { name: t('weather.place.locate') }).click();
  await expect(page.getByText(t('weather.place.denied'))).toBeVisible();

  await expect(page.getByTestId('weather-now')).toContainText(/Cần Thơ\d+°/);
  await expect(page.getByTestId('forecast-day')).toHaveCount(7);
  await expect(page.getByRole('link', { name: t('weather.credit') })).toBeVisible();
  const { lat, lon } = findPlace({ province: '92', formerProvince: null });
  expect((await refreshed(phone)).point).toEqual({ lat, lon });

  await page
    .getByRole('radio', { name: t('weather.spray.ratings.night') })
    .last()
    .click();
  await expect(page.getByText(t('weather.spray.reasons.night'))).toBeVisible();
});

test('acceptance 9: offline, a saved forecast shows with its age until it runs out', async ({
  openApp,
}) => {
  const phone = await openApp({
    path: '/weather',
    language: 'en',
    timezoneId: 'America/Los_Angeles',
    permissions: ['geolocation'],
    geolocation: { latitude: 9.602512, longitude: 105.973911 },
  });
  const { page, t, restart } = phone;
  const card = page.getByTestId('weather-now');
  await expect(card).toContainText('Near Sóc Trăng');
  const { point, fetchedAt } = await refreshed(phone);
  expect(point).toEqual({ lat: 9.6, lon: 105.97 });

  // The phone has moved, to where it has no forecast.
  await phone.goOffline();
  await page.context().setGeolocation({ latitude: 21, longitude: 105.7 });
  await page.clock.setFixedTime(fetchedAt + 30 * MINUTE_MS);
  await restart();
  await expect(card).toContainText(/Near Sóc Trăng\d+°.*Updated 30 minutes ago/);
  await expect(page.getByTestId('forecast-day').first()).toContainText(t('common.today'));

  await page.clock.setFixedTime(fetchedAt + 2 * DAY_MS);
  await restart();
  await expect(page.getByRole('status')).toContainText(/offline.*Updated 2 days ago/);
  await expect(page.getByTestId('forecast-day')).toHaveCount(5);

  await page.clock.setFixedTime(fetchedAt + 7 * DAY_MS);
  await restart();
  await expect(
    page.getByRole('heading', { name: 'No forecast available' }),
  ).toBeVisible();
});

test('a guest picks a province offline, gets its forecast later, then uses their position', async ({
  openApp,
}) => {
  const { page, t, goOffline, goOnline, restart } = await openApp({ as: null });
  await goOffline();
  await page.getByRole('button', { name: t('weather.place.pick') }).click();
  await page.getByRole('searchbox').fill('ca mau');
  await page.getByRole('dialog').getByRole('button', { name: 'Cà Mau' }).first().click();
  await expect(page.getByRole('heading', { name: t('weather.none') })).toBeVisible();

  await goOnline();
  await expect(page.getByTestId('today-weather')).toContainText('Cà Mau');
  await restart('/weather');
  await expect(page.getByTestId('weather-now')).toContainText('Cà Mau');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 21.01, longitude: 105.72 });
  await page.getByRole('button', { name: t('weather.place.locate') }).click();
  await expect(page.getByTestId('weather-now')).toContainText('Gần Hà Nội');
});
