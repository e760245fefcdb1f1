import { bylineOf } from '@duocmua/domain/accounts';
import { likePath } from '@duocmua/domain/forum';
import { reportPath } from '@duocmua/domain/moderation';

import { seedContext } from '../../../dev/seed/context';
import { seedPeople } from '../../../dev/seed/people';
import { SEEDERS } from '../../../dev/seed/seeders';
import { setRoles } from '../../../functions/src/accounts';
import { listReferral } from '../../../functions/src/accounts/referrals';
import { testPhoto } from '../photo';
import { unique, uniqueId, uniquePhone } from '../unique';

const photo = async () => (await testPhoto()).toString('base64');

async function signUp(server, referrer, crops) {
  const phone = uniquePhone();
  await server.call('sendCode', { phone, language: 'vi' });
  const [code] = server.sms.sent.at(-1).text.match(/\d+/);
  const { account } = await server.call('verifyCode', {
    phone,
    code,
    attemptId: uniqueId(),
  });
  await server.call('linkReferral', { code: referrer.referralCode }, account);
  const base64 = await photo();
  const { url } = await server.call('putPhoto', { id: 'avatar', base64 }, account);
  await server.write(`users/${account.id}`, {
    displayName: unique('Chú Ba'),
    avatarUrl: url,
    province: '92',
    formerProvince: null,
    regionCode: 'mekong',
    crops,
    termsAcceptedAt: new Date(),
  });
  return { ...(await server.read(`users/${account.id}`)), phone };
}

/** What the sample data leaves out. The writes are those that the app makes directly. */
async function act(server, member) {
  const createdAt = new Date();
  const base64 = await photo();
  const { id } = await server.call(
    'diagnose',
    { photoId: 'leaf', crop: 'rice', base64 },
    member,
  );
  await server.call('saveDiagnosis', { id, base64 }, member);
  await server.call('getForecast', { lat: 10.03, lon: 105.78 }, member);

  const question = (await server.list('questions')).find(
    ({ state, askerId, crop }) =>
      state === 'open' && askerId !== member.id && member.crops.includes(crop),
  );
  await server.call('claimQuestion', { id: question.id }, member);
  await server.call(
    'answerQuestion',
    { id: question.id, answer: 'Hãy ngưng bón đạm và theo dõi thêm ba ngày.' },
    member,
  );

  const [article] = await server.list('articles');
  await server.write(`bookmarks/${member.id}_${article.id}`, {
    userId: member.id,
    articleId: article.id,
    createdAt,
  });
}

/** Each of two people replies to, likes and reports a topic of the other's side, and blocks them. */
async function meet(server, member, friend) {
  const createdAt = new Date();
  const base64 = await photo();
  const topics = await server.list('topics');
  for (const [actor, other] of [
    [member, friend],
    [friend, member],
  ]) {
    const { id: postId } = topics.find(
      ({ authorId }) => (authorId === member.id) === (other === member),
    );
    const like = { collection: 'topics', postId, topicId: postId };
    const target = { targetType: 'topic', targetId: postId };
    const { url } = await server.call('putPhoto', { id: 'reply', base64 }, actor);
    await server.write(`replies/${uniqueId()}`, {
      ...bylineOf(actor),
      topicId: postId,
      body: 'Ruộng tôi cũng bị như vậy.',
      photoUrls: [url],
      likeCount: 0,
      status: 'visible',
      hiddenReason: null,
      createdAt,
    });
    await server.write(likePath(actor.id, like), {
      ...like,
      userId: actor.id,
      createdAt,
    });
    await server.write(reportPath(actor.id, target), {
      ...target,
      reporterId: actor.id,
      reason: 'spam',
      resolved: false,
      createdAt,
    });
    await server.write(`blocks/${actor.id}_${other.id}`, {
      userId: actor.id,
      blockedId: other.id,
      blockedName: other.displayName,
      blockedAvatarUrl: other.avatarUrl,
      createdAt,
    });
  }
}

/** Signs someone up, casts them as the sample data's farmer and editor, and has them do the rest. */
export async function makeBusyMember(server, database) {
  const { services } = server;
  const sample = await seedPeople(services);
  const member = await signUp(server, sample.farmer, sample.expert.crops);
  await setRoles(services, member.id, { editor: true });
  await listReferral(server.db, member.id);
  const people = { ...sample, farmer: member, editor: member };
  for (const [name, seed] of Object.entries(SEEDERS)) {
    await seed(seedContext(name, services, { scale: 1, people }));
  }
  // Seeders do their triggers' work themselves.
  await database.catchUp();

  await server.call('setExpert', { userId: member.id, isExpert: true }, sample.editor);
  await act(server, member);
  await meet(server, member, await signUp(server, member, ['rice']));
  await database.settle();
  return member;
}
