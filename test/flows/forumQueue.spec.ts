import { expect, test } from '../support/flows';
import { button, field, signInByCode } from '../support/flows/account';
import { givenTopic, replyHeading, sendReply } from '../support/flows/forum';

test('two taps on Send, a lost answer and a restart make one reply', async ({
  openApp,
  admin,
}) => {
  const topic = await givenTopic(admin);
  const phone = await openApp({ path: topic.path });
  const { page } = phone;
  const link = await phone.spoilLink({ loseResponses: 1, only: /:commit/ });
  await field(phone, 'forum.writeReply').fill('Một lần thôi.');
  await button(phone, 'common.send').dblclick();
  await expect.poll(topic.replies).toHaveLength(1);
  await phone.goOffline();
  await phone.restart();
  await expect(page.getByTestId('queued-reply')).toHaveCount(1);
  link.heal();
  await phone.goOnline();

  await expect(page.getByTestId('reply')).toHaveText([/Một lần thôi/]);
  await expect(replyHeading(phone, 1)).toBeVisible();
  await button(phone, 'common.back').click();
  await expect(page.getByTestId('topic-row').first()).toBeVisible();
  await expect(button(phone, 'forum.openTopic')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => topic.stored('replyCount')).toBe(1);
  expect(await topic.replies()).toHaveLength(1);
});

test('an unsent reply is neither shown to the next account nor sent by it', async ({
  openApp,
  admin,
  makeMember,
}) => {
  const [topic, next] = await Promise.all([givenTopic(admin), makeMember()]);
  const phone = await openApp({ path: topic.path });
  const { page, t } = phone;
  await field(phone, 'forum.writeReply').waitFor();
  await phone.goOffline();
  await sendReply(phone, 'Của người trước.');
  await phone.restart('/profile');
  await button(phone, 'account.signOut.label').click();
  await button(phone, 'common.cancel').waitFor();
  await button(phone, 'account.signOut.label').last().click();
  await page.getByText(t('account.signOut.done')).waitFor();

  await phone.goOnline();
  await phone.restart(topic.path);
  await button(phone, 'common.signIn').click();
  await signInByCode(phone, next.phone);
  await sendReply(phone, 'Của người sau.');

  await expect(page.getByTestId('reply')).toHaveText([/Của người sau/]);
  await expect(page.getByText('Của người trước.')).toHaveCount(0);
  expect(await topic.replies()).toMatchObject([
    { body: 'Của người sau.', authorId: next.id },
  ]);
});

test('fifty queued replies cross a lossy link and a restart, each once and in order', async ({
  openApp,
  admin,
}) => {
  test.slow();
  const patiently = { timeout: 150_000 };
  const topic = await givenTopic(admin);
  const phone = await openApp({ path: topic.path });
  const texts = Array.from({ length: 50 }, (_, n) => `Ý thứ ${n + 1}.`);
  const landed = async () => (await topic.replies()).map(({ body }) => body);
  await field(phone, 'forum.writeReply').waitFor();
  await phone.goOffline();
  for (const text of texts) {
    await sendReply(phone, text);
  }

  const link = await phone.spoilLink({
    dropRequests: 0.1,
    loseResponses: 0.15,
    only: /documents:/,
  });
  await phone.goOnline();
  await expect
    .poll(async () => (await landed()).length, { ...patiently, intervals: [200] })
    .toBeGreaterThan(15);
  await phone.restart();

  await expect.poll(landed, patiently).toEqual(texts);
  await expect.poll(() => topic.stored('replyCount'), patiently).toBe(50);
  await expect(phone.page.getByTestId('queued-reply')).toHaveCount(0, patiently);
  await expect(replyHeading(phone, 50)).toBeVisible(patiently);
  expect(Math.min(link.dropped, link.lost)).toBeGreaterThan(0);
});
