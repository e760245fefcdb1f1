import { expect, test } from '../support/flows';
import { followLink, SCREEN_TABLE, tapThrough } from '../support/screens';
import { button, field, text } from '../support/screens/targets';

const WAYS_OUT = [
  'shell.leave',
  'articles.withdrawn.others',
  'diagnosis.history.invite',
  'forum.seeOthers',
  'market.seeOthers',
  'prices.seePrices',
  'trace.otherCode',
];

test('a link to something that is not there offers a way out', async ({
  openApp,
  makeMember,
}) => {
  test.slow();
  const phone = await openApp({
    as: await makeMember({ roles: ['farmer', 'expert', 'editor'] }),
    path: '/no/such/page',
  });
  const { page, t } = phone;
  await button('home.notFound.goHome')(phone).click();
  await expect(button('shell.openMenu')(phone)).toBeVisible();

  const wayOut = page.getByRole('button', {
    name: new RegExp(WAYS_OUT.map(key => t(key)).join('|')),
  });
  for (const { name, link } of SCREEN_TABLE.filter(screen => screen.link.includes(':'))) {
    for (const id of ['UNKNWN2345', 'a%2Fb%20..']) {
      await test.step(`${name} with ${id}`, async () => {
        await followLink(page, link.replace(/:\w+/g, id));
        await wayOut.click();
        await expect(page).not.toHaveURL(url => url.pathname.includes(id));
      });
    }
  }

  await followLink(page, '/sign-in');
  await expect(button('shell.openMenu')(phone)).toBeVisible();
});

test('a screen opened from another tab survives a restart, and shows a refused field', async ({
  openApp,
}) => {
  const phone = await openApp({ path: '/editor/reports' });
  await tapThrough(
    phone,
    ['shell.leave', 'shell.openMenu', 'market.mine', 'market.post'].map(key =>
      button(key),
    ),
  );
  await expect(phone.page).toHaveURL('/market/new');
  await phone.restart();

  await field('market.field.title')(phone).fill('Lúa giống OM18');
  const price = field('market.field.price')(phone);
  await price.fill('nhiều');
  await field('market.field.title')(phone).click();
  await button('market.submit')(phone).click();
  await expect(price).toBeFocused();
  await expect(text('validation.notMoney', { text: 'nhiều' })(phone)).toBeInViewport({
    ratio: 1,
  });
});
