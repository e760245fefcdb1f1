import { HOUR_MS } from '@duocmua/domain/dates';

import { expect, test } from '../support/flows';
import { ports } from '../support/stack';

const IN_THE_FIELD = {
  permissions: ['geolocation'],
  geolocation: { latitude: 10.5216, longitude: 105.1259 },
};

async function expectEveryCard({ page }) {
  await expect(page.getByTestId('today-weather')).toContainText(/Gần An Giang\d+°/);
  await expect(page.getByTestId('article-row')).toHaveCount(3);
  await expect(page.getByText(/^[+−-][\d,]+%$/).first()).toBeVisible();
}

/** Counts as Firestore bills: each document answered or watched, and one for an empty query. */
function meter(page) {
  const calls = [];
  const answers = [];
  const watched = new Set();
  page.on('request', request => {
    const { port, pathname } = new URL(request.url());
    if (request.method() !== 'POST') {
      return;
    }
    if (Number(port) === ports.functions) {
      calls.push(pathname.split('-').pop());
    } else if (pathname.endsWith('/Listen/channel')) {
      const sent = decodeURIComponent(request.postData() ?? '');
      sent.match(/"targetId":\d+/g)?.forEach(target => watched.add(target));
    } else if (Number(port) === ports.firestore) {
      answers.push(request.response().then(response => response.json()));
    }
  });
  return async () => ({
    calls,
    reads: (await Promise.all(answers)).flat().length + watched.size,
  });
}

test('a first Home costs at most 8 reads and one call; a later one waits for nothing', async ({
  openApp,
}) => {
  const phone = await openApp({ ...IN_THE_FIELD, path: 'about:blank' });
  const { page, restart } = phone;
  const cost = meter(page);
  // The watch for notices newer than the backlog is the last read of a start.
  const watching = page.waitForRequest(request =>
    /notices.*GREATER_THAN/.test(request.postData() ?? ''),
  );
  await restart('/');
  await expectEveryCard(phone);
  await watching;
  const { calls, reads } = await cost();
  expect(calls).toEqual(['getForecast']);
  expect(reads).toBeGreaterThanOrEqual(6);
  expect(reads).toBeLessThanOrEqual(8);

  // Three hours on, neither the servers nor the phone's position ever answer.
  const unanswered = [];
  await page.route(
    url => Number(url.port) !== ports.app,
    route => unanswered.push(route.request().url()),
  );
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.clock.setFixedTime(Date.now() + 3 * HOUR_MS);
  await restart();
  await expectEveryCard(phone);
  await expect(page.getByTestId('today-weather')).toContainText('3 giờ trước');
  // The band would be up had any request run to its deadline first.
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect.poll(() => unanswered.length).toBeGreaterThan(0);
});

test('a card fails and recovers by itself, and Home never asks for the position', async ({
  openApp,
}) => {
  const { page, t, restart, spoilLink } = await openApp({ path: 'about:blank' });
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => console.error('Home asked for it');
  });
  const link = await spoilLink({ dropRequests: 1, only: /getForecast/ });
  await restart('/');
  await expect(page.getByRole('heading', { name: t('weather.none') })).toBeVisible();
  await expect(page.getByTestId('article-row')).toHaveCount(3);

  link.heal();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByTestId('today-weather')).toContainText('Open-Meteo.com');
});

test('each shortcut opens its tool', async ({ openApp }) => {
  const { page, t } = await openApp();
  for (const route of ['Diagnose', 'Ask', 'Npk', 'Trace']) {
    await page.getByRole('button', { name: t(`home.shortcuts.${route}`) }).click();
    await expect(page).toHaveURL(new RegExp(`/${route}$`, 'i'));
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});
