import { DAY_MS } from '@duocmua/domain/dates';

import { expect, sheetsGone, test, testPhoto, unique, uniqueId } from '../support/flows';
import { controlsOf } from '../support/flows/controls';
import { listingBy, messageFrom, threadOf } from '../support/market';

const shown = ({ page }, testId) => page.getByTestId(testId).filter({ visible: true });

async function say(phone, text) {
  const { button, field } = controlsOf(phone);
  await field('chat.write').fill(text);
  await button('common.send').click();
  await expect(field('chat.write')).toHaveValue('');
}

async function makeThread(admin, buyer, seller, length) {
  const path = `threads/${uniqueId()}`;
  await admin.db.doc(path).set(threadOf(buyer, seller));
  for (let turn = 1; turn <= length; turn += 1) {
    const sentAt = new Date(Date.now() - DAY_MS + turn * 1000);
    await admin.db
      .collection(`${path}/messages`)
      .add(messageFrom(seller, buyer, sentAt, `Tin ${turn}.`));
  }
  return {
    messages: admin.db.collection(`${path}/messages`),
    path: path.replace('threads', '/chats'),
  };
}

test('a buyer finds a listing by "lua om18" and chats live with its seller', async ({
  openApp,
  admin,
}) => {
  const [seller, buyer] = await Promise.all([
    openApp({ path: '/chats' }),
    openApp({ path: '/market' }),
  ]);
  const title = unique('Bán OM18, lúa tươi');
  const listing = await admin.db
    .collection('listings')
    .add(listingBy(seller.member, { title }, new Date()));
  const search = buyer.page.getByRole('searchbox');
  const row = shown(buyer, 'listing-row').filter({ hasText: title });
  // The listing is indexed by a trigger.
  await expect(async () => {
    await search.fill('');
    await search.press('Enter');
    await search.fill('lua om18');
    await expect(row).toBeVisible({ timeout: 5000 });
  }).toPass();
  await row.click();
  await controlsOf(buyer).button('market.contact').click();
  await expect(controlsOf(buyer).text('chat.start')).toBeVisible();
  await expect(controlsOf(seller).text('chat.none')).toBeVisible();

  await say(buyer, 'Lúa còn không anh?');
  const thread = shown(seller, 'thread-row');
  await expect(thread).toContainText('Lúa còn không anh?');
  await expect(thread.getByLabel(seller.t('chat.unread', { count: 1 }))).toBeVisible();
  await listing.delete();
  await thread.click();
  await expect(shown(buyer, 'message')).toContainText(buyer.t('chat.progress.seen'));
  await say(seller, 'Còn, mai ghé coi.');
  await expect(shown(buyer, 'message')).toContainText([
    'Còn, mai ghé coi.',
    'Lúa còn không anh?',
  ]);

  await controlsOf(seller).button('common.back').click();
  await expect(thread).toContainText('Còn, mai ghé coi.');
  await expect(thread.getByLabel(seller.t('chat.unread', { count: 1 }))).toHaveCount(0);
});

test('a seller posts, saves unchanged, sells, sells again and deletes', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp({ path: '/market/mine' });
  const { page, t, member } = phone;
  const { button, field, text } = controlsOf(phone);
  await button('market.post').click();
  await field('market.field.title').fill('Xoài cát cuối vụ');
  await field('market.field.price').fill('10.500');
  await field('market.field.quantity').fill('2,5');
  await phone.choosePhotos(button('photos.choose'), [await testPhoto()]);
  await expect(
    page.getByRole('img', { name: t('photos.numbered', { position: 1, total: 1 }) }),
  ).toBeVisible();
  await button('market.submit').click();
  await expect(shown(phone, 'offer')).toContainText('2,5 kg');
  await button('common.back').click();

  await button('common.more').click();
  await button('market.edit').click();
  await button('common.save').click();
  const row = shown(phone, 'listing-row');
  await expect(row).toContainText('10.500 ₫/kg');
  const { docs } = await admin.db
    .collection('listings')
    .where('sellerId', '==', member.id)
    .get();
  expect(docs.map(stored => stored.data())).toMatchObject([
    { price: 10_500, quantity: 2.5, photoUrls: [expect.any(String)] },
  ]);

  await sheetsGone(page);
  await button('market.markSold').click();
  await button('market.sellAgain').click();
  await expect(row).toContainText(t('market.state.active'));
  await button('common.more').click();
  await button('market.delete').click();
  await button('common.delete').click();
  await expect(text('market.noneOwn')).toBeVisible();
});

test('unsent messages outlast a restart and land once, and history pages with no gap', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const [buyer, seller] = await Promise.all([makeMember(), makeMember()]);
  const { path, messages } = await makeThread(admin, buyer, seller, 23);
  const phone = await openApp({ as: buyer, path });
  const lines = shown(phone, 'message');
  await expect(lines.first()).toContainText('Tin 23.');

  await phone.goOffline();
  await say(phone, 'Tin 24.');
  await say(phone, 'Tin 25.');
  await phone.restart();
  await expect(lines).toContainText(['Tin 25.', 'Tin 24.', 'Tin 23.']);
  await expect(controlsOf(phone).text('failure.offline')).toBeVisible();
  const link = await phone.spoilLink({ loseResponses: 1, times: 1, only: /:commit/ });
  await phone.goOnline();
  await expect(lines.first()).toContainText(phone.t('chat.progress.sent'));
  expect([link.lost, (await messages.get()).size]).toEqual([1, 25]);

  await expect(async () => {
    await lines.last().scrollIntoViewIfNeeded();
    await expect(lines).toHaveCount(25, { timeout: 1000 });
  }).toPass();
  await expect(lines).toContainText(
    Array.from({ length: 25 }, (_none, at) => `Tin ${25 - at}.`),
  );
});

test('a message that a block refused is kept, and can be sent again', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const [buyer, seller] = await Promise.all([makeMember(), makeMember()]);
  const { path } = await makeThread(admin, buyer, seller, 1);
  const [sender, blocker] = await Promise.all(
    [buyer, seller].map(as => openApp({ as, path })),
  );
  const { button, text } = controlsOf(blocker);
  await button('common.more').click();
  await button('moderation.block.action').click();
  await button('moderation.block.confirm').click();
  await expect(text('chat.blocking')).toBeVisible();

  await say(sender, 'Anh ơi?');
  await expect(controlsOf(sender).text('chat.fault.cannotMessage')).toBeVisible();
  await button('moderation.block.undo').click();
  await expect(text('chat.blocking')).toHaveCount(0);
  await controlsOf(sender).button('common.retry').click();
  await expect(shown(blocker, 'message')).toContainText(['Anh ơi?', 'Tin 1.']);
});
