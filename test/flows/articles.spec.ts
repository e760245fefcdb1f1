import { filingOf } from '@duocmua/domain/articles';

import { expect, test, testPhoto, unique, uniqueId } from '../support/flows';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const rowOf = (page, title) => page.getByRole('button', { name: title });
const articleOn = page => page.frameLocator('iframe');

async function publish(db, crop, authorId = null) {
  const [id, title] = [uniqueId(), unique('Tỉa cành')];
  const publishedAt = new Date();
  await db.doc(`articles/${id}`).set({
    ...filingOf({ kind: 'technique', crop }),
    title,
    coverUrl: null,
    status: 'published',
    publishedAt,
    updatedAt: publishedAt,
    authorId,
  });
  const bodyMarkdown = `Nội dung của ${title}`;
  await db.doc(`articleBodies/${id}`).set({ bodyMarkdown, photoUrls: [], authorId });
  return { id, title, bodyMarkdown };
}

async function read({ page, t }, { title, bodyMarkdown }) {
  await rowOf(page, title).click();
  await expect(articleOn(page).getByText(bodyMarkdown)).toBeVisible();
  await button(page, t('common.back')).click();
}

test('an editor drafts, previews, publishes, corrects, unpublishes and deletes', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const editor = await makeMember({ roles: ['farmer', 'editor'] });
  const { page, t, ...phone } = await openApp({ as: editor, path: '/editor/articles' });
  const title = unique('Lịch xuống giống');
  const text = page.getByRole('textbox', { name: t('articles.editor.text') });
  const row = page.getByTestId('own-article');
  const stored = async () =>
    (await admin.db.collection('articles').where('authorId', '==', editor.id).get()).docs;

  await rowOf(page, t('articles.editor.write')).click();
  await page.getByRole('textbox', { name: t('articles.editor.title') }).fill(title);
  await text.fill(
    '## Né rầy\n\n<b>Sạ</b> đồng loạt, [xem](https://a.example) [cũ](http://a.example)',
  );
  await phone.choosePhotos(button(page, t('photos.choose')).last(), [await testPhoto()]);
  await button(page, t('articles.editor.insert')).click();
  await text.fill((await text.inputValue()).replace('![]', '![Ruộng mạ]'));

  async function expectArticle(shown) {
    const article = articleOn(shown);
    await expect(article.getByRole('heading')).toHaveText([title, 'Né rầy']);
    await expect(article.getByText('<b>Sạ</b> đồng loạt')).toBeVisible();
    await expect(article.getByRole('link')).toHaveText(['xem']);
    await expect(article.getByText('Ruộng mạ')).toBeVisible();
    await expect(article.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
  await page.getByRole('tab', { name: t('articles.editor.preview') }).click();
  await expectArticle(page);
  await page.getByRole('tab', { name: t('articles.editor.compose') }).click();
  await button(page, t('articles.editor.keepDraft')).click();
  await expect(row).toContainText(t('articles.editor.status.draft'));

  const [{ id }] = await stored();
  const guest = await openApp({ as: null, path: `/news/${id}` });
  const gone = guest.page.getByText(t('articles.withdrawn.title'));
  await expect(gone).toBeVisible();

  const link = await phone.spoilLink({ loseResponses: 1, only: /:commit/, times: 1 });
  await button(page, t('articles.editor.publish')).click();
  await expect(row).toContainText(t('articles.editor.status.published'));
  expect(link.lost).toBe(1);
  const [first] = await stored();
  await guest.restart('/');
  await rowOf(guest.page, title).click();
  await expectArticle(guest.page);
  const picture = await articleOn(guest.page).locator('img').getAttribute('src');

  await rowOf(page, title).click();
  await expect(text).toHaveValue(/!\[Ruộng mạ\]\(anh-\w{5}\)/);
  await text.fill(`Đã sửa lịch. ${await text.inputValue()}`);
  await button(page, t('photos.remove', { position: 1 })).click();
  await button(page, t('articles.editor.correct')).click();
  await expect(row).toBeVisible();
  expect((await stored()).map(each => each.get('publishedAt'))).toEqual([
    first.get('publishedAt'),
  ]);
  await expect.poll(async () => (await fetch(picture)).status).toBe(404);
  await guest.restart(`/news/${id}`);
  await expect(articleOn(guest.page).getByText('Đã sửa lịch.')).toBeVisible();

  await button(page, t('articles.editor.unpublish')).click();
  await button(page, t('articles.editor.unpublish')).last().click();
  await expect(row).toContainText(t('articles.editor.status.draft'));
  await guest.restart();
  await expect(gone).toBeVisible();

  await button(page, t('common.delete')).click();
  await button(page, t('common.delete')).last().click();
  await expect(page.getByText(t('articles.empty.own.title'))).toBeVisible();
});

test('three articles that were read stay after a restart and a refresh offline', async ({
  openApp,
  admin,
}) => {
  const articles = await Promise.all([1, 2, 3].map(() => publish(admin.db, 'tea')));
  const phone = await openApp({ as: null, path: '/news' });
  const { page, t } = phone;
  const bodiesAsked = [];
  page.on('request', request => {
    bodiesAsked.push(...(request.postData()?.match(/articleBodies/g) ?? []));
  });
  async function openTea() {
    await page.getByRole('tab', { name: t('articles.kinds.technique') }).click();
    await page.getByRole('radio', { name: 'Chè' }).click();
  }
  await openTea();
  for (const article of articles) {
    await read(phone, article);
  }
  expect(bodiesAsked).toHaveLength(3);

  await phone.goOffline();
  await phone.restart();
  await openTea();
  await button(page, t('common.refresh')).click();
  await expect(page.getByRole('status')).toContainText(t('failure.offline'));
  for (const article of articles) {
    await read(phone, article);
  }
});

test('bookmarks made on another phone read offline, beyond the 30 that reading keeps', async ({
  openApp,
  admin,
}) => {
  const [latest, ...older] = await Promise.all(
    Array.from({ length: 33 }, () => publish(admin.db, 'other')),
  );
  const { page, t, member } = await openApp({ path: `/news/${latest.id}` });
  await button(page, t('articles.bookmark')).click();
  await expect(button(page, t('articles.unbookmark'))).toBeVisible();
  await Promise.all(
    older.map(({ id }) =>
      admin.db
        .doc(`bookmarks/${member.id}_${id}`)
        .set({ userId: member.id, articleId: id, createdAt: new Date(0) }),
    ),
  );

  const other = await openApp({ as: member, path: '/news' });
  const saved = other.page.getByRole('tab', { name: t('articles.bookmarks') });
  await saved.click();
  await expect(rowOf(other.page, latest.title)).toBeVisible();
  await other.goOffline();
  await other.restart();
  await saved.click();
  await read(other, latest);

  await button(page, t('articles.unbookmark')).click();
  await expect(button(page, t('articles.bookmark'))).toBeVisible();
  expect((await admin.db.doc(`bookmarks/${member.id}_${latest.id}`).get()).exists).toBe(
    false,
  );
});

test("a form that holds an old version doesn't undo another phone's correction", async ({
  openApp,
  makeMember,
  admin,
}) => {
  const editor = await makeMember({ roles: ['farmer', 'editor'] });
  const { id, title } = await publish(admin.db, 'other', editor.id);
  const { page, t } = await openApp({ as: editor, path: `/editor/articles/${id}` });
  const titleField = page.getByRole('textbox', {
    name: t('articles.editor.title'),
    exact: true,
  });
  await expect(titleField).toHaveValue(title);

  const corrected = unique('Tỉa cành sau thu hoạch');
  await admin.db
    .doc(`articles/${id}`)
    .update({ title: corrected, updatedAt: new Date() });
  await button(page, t('articles.editor.correct')).click();
  await expect(titleField).toHaveValue(corrected);
  await button(page, t('articles.editor.correct')).click();
  await expect(page.getByText(t('articles.editor.sent.corrected'))).toBeVisible();
  expect((await admin.db.doc(`articles/${id}`).get()).get('title')).toBe(corrected);
});
