import { bylineOf } from '@duocmua/domain/accounts';
import { DAY_MS, HOUR_MS } from '@duocmua/domain/dates';
import { reportPath } from '@duocmua/domain/moderation';

import { fromSnapshot } from '../../functions/src/core';
import { indexName } from '../../functions/src/moderation/names';
import { settleQueue } from '../../functions/src/moderation/queue';
import { notify } from '../../functions/src/notices';

import type { SeedContext, Seeder } from './context';
import type { Member } from '@duocmua/domain/accounts';
import type { Reply } from '@duocmua/domain/forum';
import type { AuditAction, ReportReason, ReportTarget } from '@duocmua/domain/moderation';

async function report(
  { db, now, people, setAll }: SeedContext,
  target: ReportTarget,
  authorId: string,
  reasons: ReportReason[],
): Promise<void> {
  const reporters = people.others.filter(({ id }) => id !== authorId);
  const at = now - reasons.length * HOUR_MS;
  const reports = reasons.map((reason, index) => [
    reportPath(reporters[index].id, target),
    {
      ...target,
      reporterId: reporters[index].id,
      reason,
      resolved: false,
      createdAt: new Date(at),
    },
  ]);
  await setAll(Object.fromEntries(reports));
  await settleQueue({ db, clock: { now: () => at } }, target);
}

/** One post that deserves removing, and one reported in error. */
async function seedQueue(context: SeedContext): Promise<void> {
  const { db, now, people, random, setAll } = context;
  const author = random.pick(people.others);
  const targetId = random.id();
  const createdAt = new Date(now - 5 * HOUR_MS);
  await setAll({
    [`topics/${targetId}`]: {
      ...bylineOf(author),
      crop: 'rice',
      title: 'Xả kho urê nửa giá, chỉ hôm nay',
      body: 'Còn đúng 200 bao urê giá 280 ngàn một bao, không cần xem hàng. Bà con chuyển cọc 2 triệu để giữ suất, ba ngày sau xe giao tận ruộng.',
      photoUrls: [],
      likeCount: 0,
      replyCount: 0,
      status: 'visible',
      hiddenReason: null,
      createdAt,
      lastActivityAt: createdAt,
    },
  });
  await report(context, { targetType: 'topic', targetId }, author.id, [
    'scam',
    'spam',
    'scam',
  ]);
  for (const reply of (await db.collection('replies').limit(1).get()).docs) {
    await report(
      context,
      { targetType: 'reply', targetId: reply.id },
      reply.get('authorId'),
      ['other'],
    );
  }
}

function seedLog({
  people: { editor, expert },
  random,
  setAll,
}: SeedContext): Promise<void> {
  const entry = (
    action: AuditAction,
    user: Member,
    by?: Member,
  ): Record<string, object> => ({
    [`auditLog/${random.id()}`]: {
      action,
      editorId: by?.id ?? null,
      editorName: by?.displayName ?? null,
      userId: user.id,
      userName: user.displayName,
      subject: '',
      place: null,
      createdAt: new Date(user.createdAt + DAY_MS),
    },
  });
  return setAll({
    ...entry('editorGranted', editor),
    ...entry('expertGranted', expert, editor),
  });
}

async function seedReplyNotices(context: SeedContext): Promise<void> {
  const { db, people } = context;
  const userId = people.farmer.id;
  const topics = await db
    .collection('topics')
    .where('authorId', '==', userId)
    .limit(3)
    .get();
  for (const topic of topics.docs) {
    const replies = await db
      .collection('replies')
      .where('topicId', '==', topic.id)
      .limit(2)
      .get();
    for (const reply of replies.docs.map(doc => fromSnapshot<Reply>(doc))) {
      await notify(context, {
        userId,
        kind: 'reply',
        key: reply.id,
        raiseAt: reply.createdAt,
        target: { type: 'topic', id: topic.id },
        subject: topic.get('title'),
        actorId: reply.authorId,
        actorName: reply.authorName,
      });
    }
  }
}

export const seedModeration: Seeder = async context => {
  const everyone = Object.values(context.people).flat();
  await Promise.all(everyone.map(({ id }) => indexName(context.db, id)));
  await Promise.all([seedQueue(context), seedLog(context), seedReplyNotices(context)]);
};
