import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import {
  blockId,
  MAX_BLOCKS,
  POST_COLLECTIONS,
  POST_TYPES,
  REPORT_REASONS,
  reportPath,
} from '@duocmua/domain/moderation';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, limit, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { setUpRules, THEMSELVES } from '../support/rules';

const rules = setUpRules();
const TOPIC = { targetType: 'topic', targetId: 't1' };

const reportBy = (member, target = TOPIC, reason = 'spam') => ({
  ...target,
  reporterId: member.id,
  reason,
  resolved: false,
  createdAt: serverTimestamp(),
});
const report = (member, target, reason) =>
  setDoc(
    doc(rules.as(member), reportPath(member.id, target)),
    reportBy(member, target, reason),
  );

const blockBy = (member, blockedId = 'pest') => ({
  userId: member.id,
  blockedId,
  blockedName: 'Tư Ếch',
  blockedAvatarUrl: null,
  createdAt: serverTimestamp(),
});
const block = (member, blockedId) =>
  setDoc(
    doc(rules.as(member), 'blocks', blockId(member.id, blockedId)),
    blockBy(member, blockedId),
  );

rules.table('reports', {
  path: owner => reportPath(owner.id, TOPIC),
  given: () => ({
    'topics/t1': { authorId: 'someone' },
    'topics/t2': { authorId: 'someone' },
  }),
  doc: reportBy,
  list: owner => [where('reporterId', '==', owner.id)],
  allow: { get: THEMSELVES, create: ['owner'] },
  forged: [
    { reporterId: 'other' },
    { targetId: 't2' },
    { targetType: 'user' },
    { reason: 'boring' },
    { resolved: true },
    { createdAt: new Date(0) },
  ],
});

test.each(POST_TYPES)(
  "a %s can be reported, unless it is one's own or gone",
  async targetType => {
    const member = await rules.member();
    const author = targetType === 'listing' ? 'sellerId' : 'authorId';
    const collection = POST_COLLECTIONS[targetType];
    await rules.given({
      [`${collection}/own`]: { [author]: member.id },
      [`${collection}/theirs`]: { [author]: 'someone' },
      [`${collection}/former`]: { [author]: null },
    });
    await assertSucceeds(report(member, { targetType, targetId: 'theirs' }));
    await assertSucceeds(report(member, { targetType, targetId: 'former' }));
    await assertFails(report(member, { targetType, targetId: 'own' }));
    await assertFails(report(member, { targetType, targetId: 'gone' }));
  },
);

test('every reason that the app offers is accepted', async () => {
  await rules.given({ 'topics/t1': { authorId: 'someone' } });
  for (const reason of REPORT_REASONS) {
    await assertSucceeds(report(await rules.member(), TOPIC, reason));
  }
});

test('a report that an editor has resolved cannot be opened again', async () => {
  const member = await rules.member();
  await rules.given({
    'topics/t1': { authorId: 'someone' },
    [reportPath(member.id, TOPIC)]: { ...reportBy(member), resolved: true },
  });
  await assertFails(report(member, TOPIC));
});

rules.table('blocks', {
  path: owner => `blocks/${blockId(owner.id, 'pest')}`,
  given: () => ({ 'users/pest': {}, 'users/other': {} }),
  doc: blockBy,
  list: owner => [
    where('userId', '==', owner.id),
    orderBy('createdAt', 'desc'),
    limit(20),
  ],
  allow: { get: THEMSELVES, list: THEMSELVES, create: ['owner'], delete: ['owner'] },
  forged: [{ userId: 'other' }, { blockedId: 'other' }, { createdAt: new Date(0) }],
  lengths: { blockedName: ACCOUNT_LIMITS.displayName },
});

test('nobody blocks themself, a former member or more people than the limit', async () => {
  const having = count =>
    rules.member({ blockedIds: Array.from({ length: count }, (_id, n) => `u${n}`) });
  const [nearlyFull, full] = [await having(MAX_BLOCKS - 1), await having(MAX_BLOCKS)];
  await assertFails(block(nearlyFull, nearlyFull.id));
  await assertFails(block(nearlyFull, 'gone'));
  await assertFails(block(full, nearlyFull.id));
  await assertSucceeds(block(nearlyFull, full.id));
});

for (const name of ['reportedPosts', 'auditLog']) {
  rules.table(name, {
    doc: owner => ({ authorId: owner.id, userId: owner.id }),
    allow: { get: ['editor'], list: ['editor'] },
  });
}

for (const name of ['memberNames', 'floodCounts', 'usedIds']) {
  rules.table(name, {
    path: owner => `${name}/${owner.id}`,
    doc: () => ({ marks: [] }),
    allow: {},
  });
}
