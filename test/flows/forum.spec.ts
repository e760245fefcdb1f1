import { expect, test, unique, uniqueId } from '../support/flows';
import { button, field } from '../support/flows/account';
import { givenTopic, replyHeading, sendReply } from '../support/flows/forum';
import { replyBy } from '../support/forum';

async function deletePost(phone, card) {
  await card.getByRole('button', { name: phone.t('common.more') }).click();
  await button(phone, 'common.delete').click();
  await button(phone, 'common.cancel').waitFor();
  await button(phone, 'common.delete').last().click();
}

test('acceptance 4: a title of three characters is blocked, with a length message', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp({ path: '/forum' });
  const { page, t, member } = phone;
  await page.getByRole('button', { name: t('forum.newTopic') }).click();
  await field(phone, 'forum.body').fill('Nhờ cả nhà chỉ giúp.');
  await page.getByRole('radio', { name: 'Lúa' }).click();

  for (const title of ['Lúa', 'Bệnh'.normalize('NFD')]) {
    await field(phone, 'forum.title').fill(title);
    await button(phone, 'forum.post').click();
    await expect(page.getByText(t('validation.tooShort', { min: 5 }))).toBeVisible();
  }
  const posted = await admin.db
    .collection('topics')
    .where('authorId', '==', member.id)
    .get();
  expect(posted.size).toBe(0);
});

test('two people share a topic with photos, reply to each other and delete it', async ({
  openApp,
  makeMember,
  request,
}) => {
  const lan = await openApp({ path: '/forum/new?crop=banana' });
  const title = unique('Chuối vàng lá');
  const firstPhoto = { position: 1, total: 1 };
  await field(lan, 'forum.title').fill(title);
  await field(lan, 'forum.body').fill(`${'Lá vàng từ chóp. '.repeat(12)}Hết chuyện.`);
  await lan.choosePhotos(button(lan, 'photos.choose'));
  await lan.page
    .getByRole('img', { name: lan.t('photos.numbered', firstPhoto) })
    .waitFor();
  await button(lan, 'forum.post').click();
  await expect(lan.page.getByRole('heading', { name: title })).toBeVisible();

  const as = await makeMember({ roles: ['farmer', 'expert'] });
  const mai = await openApp({ as, language: 'en', path: '/forum' });
  await mai.page.getByRole('radio', { name: 'Banana' }).click();
  await mai.page.getByText(title).click();
  await expect(mai.page.getByText('Hết chuyện.')).toBeVisible();
  await button(mai, 'photos.add').click();
  await mai.choosePhotos(button(mai, 'photos.choose'));
  await mai.page
    .getByRole('img', { name: mai.t('photos.numbered', firstPhoto) })
    .waitFor();
  await sendReply(mai, 'Ngưng bón đạm nhé.');

  const answer = lan.page.getByTestId('reply').first();
  await expect(answer).toContainText('Ngưng bón đạm nhé.');
  await expect(answer).toContainText(lan.t('common.expert'));
  await sendReply(lan, 'Cảm ơn kỹ sư.');
  await expect(lan.page.getByTestId('reply')).toHaveCount(2);
  await button(mai, 'common.refresh').click();
  await expect(mai.page.getByTestId('reply').last()).toContainText('Cảm ơn kỹ sư.');

  const cards = [lan.page.getByTestId('topic'), answer];
  const photos = await Promise.all(
    cards.map(card => card.locator('img').getAttribute('src')),
  );
  const statuses = () =>
    Promise.all(photos.map(async url => (await request.get(url!)).status()));
  expect(await statuses()).toEqual([200, 200]);
  await deletePost(lan, cards[0]);
  await expect(lan.page.getByTestId('topic-row').first()).toBeVisible();
  await expect(lan.page.getByText(title)).toHaveCount(0);
  await expect.poll(statuses).toEqual([404, 404]);

  await sendReply(mai, 'Không có chi.');
  await expect(mai.page.getByText(mai.t('forum.gone'))).toBeVisible();
  await expect(mai.page.getByTestId('queued-reply')).toContainText(mai.t('forum.closed'));
  await button(mai, 'common.delete').click();
  await button(mai, 'common.cancel').waitFor();
  await button(mai, 'common.delete').last().click();
  await expect(mai.page.getByTestId('queued-reply')).toHaveCount(0);
});

test('a topic is found without marks, and liked', async ({ openApp, admin }) => {
  const word = uniqueId().replace(/\d/g, digit => 'ghiklmnpqr'[digit]);
  const topic = await givenTopic(admin, { title: `Đậu đỏ Đắk Lắk ${word}` });
  const entries = admin.db.collection('searchEntries').where(`terms.${word}`, '==', true);
  const phone = await openApp({ path: '/forum' });
  const { page, t } = phone;
  await expect.poll(async () => (await entries.get()).size).toBe(1);

  await page.getByRole('radio', { name: 'Lúa' }).click();
  await page.getByRole('searchbox', { name: t('forum.search') }).fill(`${word} dau do`);
  await button(phone, 'forum.searchAllCrops').click();
  await expect(page.getByTestId('topic-row')).toHaveText([/Đậu đỏ Đắk Lắk/]);

  const like = page.getByTestId('topic-row').getByRole('checkbox');
  await like.click({ clickCount: 3 });
  await expect(like).toHaveText(t('forum.likes', { count: 1 }));
  await expect.poll(() => topic.stored('likeCount')).toBe(1);
  await phone.restart(topic.path);
  const kept = page.getByTestId('topic').getByRole('checkbox');
  await expect(kept).toBeChecked();

  await phone.goOffline();
  await kept.click();
  await expect(page.getByText(t('failure.offline')).last()).toBeVisible();
  await expect(kept).toBeChecked();
});

test('in a long conversation a new reply and its count show at once', async ({
  openApp,
  admin,
  makeMember,
}) => {
  const title = unique('Chuyện dài');
  const start = Date.now() - 1000;
  const topic = await givenTopic(admin, {
    title,
    crop: 'tea',
    createdAt: new Date(start),
  });
  const talker = await makeMember();
  await Promise.all(
    Array.from({ length: 22 }, (_, n) =>
      admin.db.collection('replies').add(
        replyBy(talker, topic.ref.id, {
          body: `Ý ${n + 1}.`,
          createdAt: new Date(start + n + 1),
        }),
      ),
    ),
  );
  await expect.poll(() => topic.stored('replyCount'), { timeout: 60_000 }).toBe(22);
  const phone = await openApp({ path: '/forum' });
  const { page, t } = phone;
  await page.getByRole('radio', { name: 'Chè' }).click();
  await page.getByText(title).click();
  await button(phone, 'forum.earlierReplies').waitFor();

  await phone.goOffline();
  await sendReply(phone, 'Tôi xin góp ý.');
  await expect(page.getByTestId('queued-reply')).toBeInViewport();
  await expect(replyHeading(phone, 23)).toBeVisible();
  await button(phone, 'common.back').click();
  await page.getByTestId('topic-row').getByText(title).click();
  await expect(page.getByTestId('queued-reply')).toBeInViewport();
  await expect(replyHeading(phone, 23)).toBeVisible();
  await phone.goOnline();
  const own = page.getByTestId('reply').filter({ hasText: 'Tôi xin góp ý.' });
  await expect(own).toBeVisible();
  await expect(replyHeading(phone, 23)).toBeVisible();

  await sendReply(phone, 'Thêm một ý.');
  await deletePost(phone, own);
  await expect(own).toHaveCount(0);
  await expect(page.getByTestId('queued-reply')).toHaveCount(0);
  await button(phone, 'forum.earlierReplies').click();
  await expect(page.getByTestId('reply').first()).toContainText('Ý 1.');
  await button(phone, 'common.back').click();
  await expect(page.getByTestId('topic-row').filter({ hasText: title })).toContainText(
    t('forum.replies', { count: 23 }),
  );
});
