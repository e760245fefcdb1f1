import { expect } from '@playwright/test';

import { topicBy } from '../forum';
import { makeMember } from '../members';
import { uniqueId } from '../unique';

import { button, field } from './account';

import type { Phone } from './phone';
import type { Admin } from '../../../dev/admin';

/** A stranger's topic, with what the server holds about it. */
export async function givenTopic(admin: Admin, fields = {}) {
  const ref = admin.db.doc(`topics/${uniqueId()}`);
  await ref.set(topicBy(await makeMember(admin), fields));
  const replies = admin.db.collection('replies').where('topicId', '==', ref.id);
  return {
    ref,
    path: `/topics/${ref.id}`,
    stored: async (name: string) => (await ref.get()).get(name),
    replies: async () =>
      (await replies.get()).docs
        .map(reply => reply.data())
        .sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis()),
  };
}

export async function sendReply(phone: Phone, text: string): Promise<void> {
  await field(phone, 'forum.writeReply').fill(text);
  await button(phone, 'common.send').click();
  await expect(field(phone, 'forum.writeReply')).toHaveValue('');
}

export const replyHeading = ({ page, t }: Phone, count: number) =>
  page.getByRole('heading', { name: t('forum.replies', { count }), exact: true });
