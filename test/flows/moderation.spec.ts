import { formatMoment, HOUR_MS } from '@duocmua/domain/dates';
import { formatPhone } from '@duocmua/domain/signIn';

import { expect, test, unique } from '../support/flows';
import { button, chooseFromMenu, field } from '../support/flows/account';
import { controlsOf } from '../support/flows/controls';
import { givenTopic } from '../support/flows/forum';
import { replyBy, topicBy } from '../support/forum';
import { makeQuestion } from '../support/questions';

const EDITOR = { roles: ['farmer', 'editor'] };

async function tapThrough(phone, ...keys) {
  for (const key of keys) {
    await button(phone, key).last().click();
  }
}

const says = (phone, key, values) => controlsOf(phone).text(key, values);

test('three reports hide a topic, its author sees why, and an editor restores it', async ({
  openApp,
  makeMember,
  admin,
}) => {
  test.slow();
  const [writer, title] = [await makeMember(), unique('Bán lúa giống')];
  const topic = await givenTopic(admin, topicBy(writer, { title }));
  const author = await openApp({ as: writer, path: topic.path });
  let reader;
  for (const reason of ['scam', 'spam', 'spam']) {
    reader = await openApp({ path: topic.path });
    await tapThrough(
      reader,
      'common.more',
      'moderation.report.topic',
      `moderation.reason.${reason}`,
    );
    await says(reader, 'moderation.report.sent').waitFor();
  }

  const why = says(author, 'moderation.hidden.text', {
    reason: author.t('moderation.reason.spam'),
  });
  await expect(why).toBeVisible();
  await button(reader, 'common.refresh').click();
  await expect(says(reader, 'forum.gone')).toBeVisible();

  const editor = await openApp({ as: await makeMember(EDITOR), language: 'en' });
  await chooseFromMenu(editor, 'shell.editorTools');
  await button(editor, 'moderation.queue.title').click();
  const card = editor.page.getByTestId('reported-post').filter({ hasText: title });
  await expect(card).toContainText('2 people: Spam');
  await card.getByRole('button', { name: 'Restore' }).click();
  await expect(card).toHaveCount(0);

  await expect(why).toHaveCount(0);
  await button(reader, 'common.refresh').click();
  await expect(reader.page.getByRole('heading', { name: title })).toBeVisible();
});

test('the expert role, granted and revoked, shows at once on a phone that stays signed in', async ({
  openApp,
  makeMember,
  admin,
}) => {
  const grower = { crops: ['coconut'] };
  const question = await makeQuestion(admin.db, await makeMember(grower));
  const lan = await openApp({ as: await makeMember(grower), path: '/inbox' });
  await expect(says(lan, 'shell.onlyFor.expert')).toBeVisible();

  const editor = await openApp({ as: await makeMember(EDITOR), path: '/editor/members' });
  const change = name =>
    tapThrough(
      editor,
      `moderation.change.${name}.label`,
      `moderation.change.${name}.confirm`,
    );
  await editor.page.getByRole('searchbox').fill(formatPhone(lan.member.phone));
  await editor.page.getByRole('button', { name: lan.member.referralCode }).click();
  await change('expertGranted');
  // The rules show a stranger's question only to a token that holds the new role.
  await expect(lan.page.getByText(question.text)).toBeVisible();

  await change('expertRevoked');
  await expect(says(lan, 'shell.onlyFor.expert')).toBeVisible();
  await expect(editor.page.getByText(editor.member.displayName)).toHaveCount(2);
});

test("a block takes someone's posts away, offline too, until it is lifted", async ({
  openApp,
  makeMember,
  admin,
}) => {
  const [pest, topic] = await Promise.all([makeMember(), givenTopic(admin)]);
  const theirs = await givenTopic(admin, topicBy(pest));
  const replies = admin.db.collection('replies');
  await replies.add(replyBy(await makeMember(), topic.ref.id, { body: 'Rút nước thử.' }));
  await replies.add(replyBy(pest, topic.ref.id, { body: 'Mua thuốc của tôi.' }));
  const phone = await openApp({ path: topic.path });
  const shown = phone.page.getByTestId('reply');
  const name = pest.displayName;
  await expect(shown).toHaveCount(2);

  await tapThrough(
    phone,
    'common.more',
    'moderation.block.action',
    'moderation.block.confirm',
  );
  await expect(shown).toHaveText([/Rút nước/]);
  await phone.goOffline();
  await phone.restart();
  await expect(shown).toHaveText([/Rút nước/]);
  await phone.goOnline();
  await phone.restart(theirs.path);
  await expect(says(phone, 'moderation.block.covered', { name })).toBeVisible();

  await phone.restart('/');
  await chooseFromMenu(phone, 'moderation.blocked.title');
  await phone.page.getByRole('button', { name }).click();
  await expect(says(phone, 'moderation.blocked.empty')).toBeVisible();
  await phone.restart(topic.path);
  await expect(shown).toHaveCount(2);
});

test('a paused member is told until when, and keeps their draft', async ({
  openApp,
  makeMember,
}) => {
  const pausedUntil = Date.now() + HOUR_MS;
  const phone = await openApp({
    as: await makeMember({ pausedUntil }),
    path: '/forum/new?crop=rice',
  });
  await field(phone, 'forum.title').fill('Lúa bị vàng lá');
  await field(phone, 'forum.body').fill('Nhờ cả nhà chỉ giúp.');
  await button(phone, 'forum.post').click();
  await expect(
    says(phone, 'failure.paused', { until: formatMoment(pausedUntil) }),
  ).toBeVisible();
  await phone.restart();
  await expect(field(phone, 'forum.title')).toHaveValue('Lúa bị vàng lá');
});
