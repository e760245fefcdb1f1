import { FORUM_LIMITS, likePath } from '@duocmua/domain/forum';
import { limit, serverTimestamp, where } from 'firebase/firestore';

import { replyBy, topicBy } from '../support/forum';
import { ANY_OWNER, setUpRules, SIGNED_IN } from '../support/rules';

const rules = setUpRules();

const MEMBERS = SIGNED_IN.filter(person => person !== 'deleted');

const now = { createdAt: serverTimestamp() };
const photo = position => `https://photos.example/${position}.jpg`;
const photoUrls = { min: 0, max: FORUM_LIMITS.photos, item: photo };
const visible = () => [where('status', '==', 'visible'), limit(20)];
const posts = () => ({
  'topics/open': { status: 'visible' },
  'topics/next': { status: 'visible' },
  'topics/hidden': { status: 'hidden' },
  'replies/open': { status: 'visible', topicId: 'open' },
  'replies/hidden': { status: 'hidden', topicId: 'open' },
});
const forgedPost = [
  { authorId: 'other' },
  { authorName: 'Người khác' },
  { authorAvatarUrl: photo(0) },
  { authorIsExpert: true },
  { likeCount: 5 },
  { status: 'hidden' },
  { hiddenReason: 'spam' },
  { createdAt: new Date(2030, 0) },
];

rules.table('topics', {
  doc: owner => topicBy(owner, now),
  change: () => ({ title: 'Tiêu đề khác' }),
  list: visible,
  allow: { get: MEMBERS, list: MEMBERS, create: ['owner'], delete: ['owner'] },
  forged: [
    ...forgedPost,
    { replyCount: 5 },
    { lastActivityAt: new Date(2030, 0) },
    { crop: 'opium' },
    { title: '     a' },
  ],
  lengths: { title: FORUM_LIMITS.title, body: FORUM_LIMITS.body, photoUrls },
});

rules.table('replies', {
  given: posts,
  doc: owner => replyBy(owner, 'open', { ...now, photoUrls: [photo(0)] }),
  change: () => ({ body: 'Lời khác' }),
  list: visible,
  allow: { get: MEMBERS, list: MEMBERS, create: ['owner'], delete: ['owner'] },
  forged: [
    ...forgedPost,
    { topicId: 'hidden' },
    { topicId: 'deleted' },
    { body: '', photoUrls: [] },
  ],
  lengths: { body: FORUM_LIMITS.reply, photoUrls },
});

describe.each(['topics', 'replies'])('when hidden', collection => {
  rules.table(collection, {
    doc: owner => ({ authorId: owner.id, status: 'hidden' }),
    change: () => ({ status: 'visible' }),
    list: owner => [where('authorId', '==', owner.id)],
    allow: {
      get: [...ANY_OWNER, 'editor'],
      list: [...ANY_OWNER, 'editor'],
      delete: ['owner'],
    },
  });
});

describe.each([
  ['topics', 'open', 'open', true],
  ['replies', 'open', 'open', true],
  ['topics', 'hidden', 'hidden', false],
  ['replies', 'hidden', 'open', false],
] as const)('on %s/%s', (collection, postId, topicId, mayLike) => {
  const target = { collection, postId, topicId };
  rules.table('likes', {
    path: owner => likePath(owner.id, target),
    given: posts,
    doc: owner => ({ ...target, ...now, userId: owner.id }),
    list: owner => [where('userId', '==', owner.id)],
    allow: {
      get: ANY_OWNER,
      list: ANY_OWNER,
      create: mayLike ? ['owner'] : [],
      delete: ['owner'],
    },
    forged: [
      { userId: 'other' },
      { topicId: 'next' },
      { postId: 'next', topicId: 'next' },
      { collection: 'users' },
    ],
  });
});

rules.table('searchEntries', {
  doc: () => ({ collection: 'topics', filters: {}, terms: { lua: true } }),
  allow: {},
});
