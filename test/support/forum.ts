import { bylineOf } from '@duocmua/domain/accounts';

import type { Member } from '@duocmua/domain/accounts';

type Fields = Record<string, unknown>;

function postBy(author: Member, fields: Fields) {
  return {
    ...bylineOf(author),
    photoUrls: [],
    likeCount: 0,
    status: 'visible',
    hiddenReason: null,
    createdAt: new Date(),
    ...fields,
  };
}

/** A topic as the app first writes it. */
export function topicBy(author: Member, fields: Fields = {}) {
  const post = postBy(author, fields);
  return {
    crop: 'other',
    title: 'Xin hỏi cả nhà',
    body: 'Nhờ mọi người chỉ giúp.',
    replyCount: 0,
    lastActivityAt: post.createdAt,
    ...post,
  };
}

export function replyBy(author: Member, topicId: string, fields: Fields = {}) {
  return { topicId, body: 'Ruộng tôi cũng bị.', ...postBy(author, fields) };
}
