import { expect, test, unique } from '../support/flows';
import { button } from '../support/flows/account';
import { givenTopic } from '../support/flows/forum';
import { replyBy, topicBy } from '../support/forum';

function recordNotifications() {
  window.raised = [];
  window.asked = 0;
  window.Notification = class extends EventTarget {
    static async requestPermission() {
      window.asked += 1;
      return 'granted';
    }
    constructor(title, { body }) {
      super();
      window.raised.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

/** A member's topic, and a way to have a stranger reply to it. */
async function topicOf(member, { admin, makeMember }) {
  const title = unique('Lúa trổ không đều');
  const topic = await givenTopic(admin, topicBy(member, { title }));
  async function answer() {
    const stranger = await makeMember();
    await admin.db.collection('replies').add(replyBy(stranger, topic.ref.id));
    return { name: stranger.displayName };
  }
  return { ...topic, title, answer };
}

const bell = ({ page, t }, unread) =>
  page.getByRole('button', {
    name: t('ui.withUnread', { label: t('shell.notices'), unread }),
  });

test('only a new reply that is not on screen is raised, once, and a tap opens it', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const phone = await openApp();
  const { page, t, member } = phone;
  const [old, topic] = await Promise.all(
    [1, 2].map(() => topicOf(member, { admin, makeMember })),
  );
  await old.answer();
  await bell(phone, 1).waitFor();
  await page.addInitScript(recordNotifications);
  await phone.restart(topic.path);

  await page.getByText(t('forum.noReplies')).waitFor();
  await topic.answer();
  const notices = admin.db.collection('notices').where('target.id', '==', topic.ref.id);
  await expect.poll(async () => (await notices.get()).docs[0]?.get('isRead')).toBe(true);
  await button(phone, 'common.back').click();
  await bell(phone, 1).waitFor();

  const stranger = await topic.answer();
  await expect.poll(() => page.evaluate(() => window.raised.length)).toBeGreaterThan(0);
  await page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(page.getByTestId('reply')).toHaveCount(2);
  await button(phone, 'common.back').click();
  await expect(bell(phone, 1)).toBeVisible();
  expect(
    await page.evaluate(() => window.raised.map(one => [one.title, one.body])),
  ).toEqual([[t('notices.title.reply', stranger), topic.title]]);
  expect(await page.evaluate(() => window.asked)).toBe(1);
});

test('the inbox opens an item and marks one notice or all of them read', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const phone = await openApp({ language: 'en' });
  const { page, t, member } = phone;
  const [first, second] = await Promise.all(
    [1, 2].map(() => topicOf(member, { admin, makeMember })),
  );
  const unread = page.getByText(t('notices.unread'), { exact: true });
  await first.answer();
  await bell(phone, 1).click();
  await expect(unread).toHaveCount(1);
  await second.answer();
  await expect(unread).toHaveCount(2);

  async function visitFirst() {
    await page.getByRole('button', { name: first.title }).click();
    await expect(page.getByTestId('reply')).toHaveCount(1);
    await button(phone, 'common.back').click();
    await expect(unread).toHaveCount(1);
  }
  await visitFirst();

  const calls = [];
  page.on(
    'request',
    request =>
      request.url().includes('markNoticesRead') &&
      calls.push(request.postDataJSON().data),
  );
  await visitFirst();
  await button(phone, 'notices.readAll').click();
  await expect(unread).toHaveCount(0);
  await expect(button(phone, 'notices.readAll')).toHaveCount(0);
  expect(calls).toEqual([{ upTo: expect.any(Number) }]);
});
