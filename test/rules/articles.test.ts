import { ARTICLE_LIMITS, filingOf } from '@duocmua/domain/articles';
import { CROP_IDS } from '@duocmua/domain/crops';
import { assertFails } from '@firebase/rules-unit-testing';
import {
  doc,
  getDoc,
  limit,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { ANY_OWNER, EVERYONE, setUpRules, THEMSELVES } from '../support/rules';

const rules = setUpRules();
const LAST_YEAR = Timestamp.fromMillis(Date.UTC(2026, 0, 8));
// A ban or a pause stops writing, not reading.

const draft = owner => ({
  ...filingOf({ kind: 'technique', crop: 'coffee' }),
  title: 'Hái cà phê chín',
  coverUrl: 'https://photos.example/a/1.jpg',
  status: 'draft',
  publishedAt: null,
  updatedAt: serverTimestamp(),
  authorId: owner.id,
});
const published = owner => ({
  ...draft(owner),
  status: 'published',
  publishedAt: LAST_YEAR,
});
const body = owner => ({ bodyMarkdown: 'Hái chín', photoUrls: [], authorId: owner.id });

rules.table('articles, drafted', {
  path: (_owner, id) => `articles/${id}`,
  ownerRole: 'editor',
  doc: draft,
  change: () => ({
    status: 'published',
    publishedAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  }),
  list: owner => [where('authorId', '==', owner.id), limit(20)],
  allow: {
    get: ANY_OWNER,
    list: ANY_OWNER,
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
  forged: [
    { authorId: 'other' },
    { status: 'hidden' },
    { status: 'published', publishedAt: LAST_YEAR },
    { status: 'published', publishedAt: null },
    { status: 'draft', publishedAt: serverTimestamp() },
    { updatedAt: LAST_YEAR },
    { kind: 'news' },
    { cropOrder: 0 },
    { crop: null, cropOrder: null },
  ],
  lengths: { title: ARTICLE_LIMITS.title },
});

rules.table('articles, published last year', {
  path: (_owner, id) => `articles/${id}`,
  ownerRole: 'editor',
  doc: published,
  change: () => ({ title: 'Bản đã sửa', updatedAt: serverTimestamp() }),
  list: () => [where('status', '==', 'published'), limit(20)],
  allow: { get: EVERYONE, list: EVERYONE, update: ['owner'], delete: ['owner'] },
  forged: [{ publishedAt: serverTimestamp() }, { status: 'draft', publishedAt: null }],
});

rules.table('articleBodies of a draft', {
  path: () => 'articleBodies/drafted',
  ownerRole: 'editor',
  given: owner => ({ 'articles/drafted': draft(owner) }),
  doc: body,
  allow: { get: ANY_OWNER, create: ['owner'], update: ['owner'] },
  forged: [{ authorId: 'other' }],
  lengths: {
    bodyMarkdown: ARTICLE_LIMITS.bodyMarkdown,
    photoUrls: { min: 0, max: ARTICLE_LIMITS.pictures, item: n => `https://p/${n}.jpg` },
  },
});

rules.table('articleBodies of a published article', {
  path: () => 'articleBodies/out',
  ownerRole: 'editor',
  given: owner => ({ 'articles/out': published(owner) }),
  doc: body,
  allow: { get: EVERYONE, create: ['owner'], update: ['owner'] },
});

rules.table('bookmarks', {
  path: owner => `bookmarks/${owner.id}_out`,
  given: owner => ({
    'articles/out': published(owner),
    'articles/next': published(owner),
  }),
  doc: owner => ({ userId: owner.id, articleId: 'out', createdAt: serverTimestamp() }),
  list: owner => [where('userId', '==', owner.id), limit(ARTICLE_LIMITS.bookmarks)],
  allow: {
    get: THEMSELVES,
    list: THEMSELVES,
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
  forged: [{ userId: 'other' }, { articleId: 'next' }, { createdAt: LAST_YEAR }],
});

const newEditor = () => rules.member({ roles: ['farmer', 'editor'] });

test("an editor can't take over either half of a colleague's article", async () => {
  const [author, colleague] = [await newEditor(), await newEditor()];
  await rules.given({
    'articles/head': draft(author),
    'articleBodies/text': body(author),
  });
  const db = rules.as(colleague);
  for (const id of ['head', 'text']) {
    await assertFails(setDoc(doc(db, 'articles', id), draft(colleague)));
    await assertFails(setDoc(doc(db, 'articleBodies', id), body(colleague)));
  }
});

test('unpublishing closes the body and bookmarking, and publishing again keeps the date', async () => {
  const editor = await newEditor();
  await rules.given({ 'articles/a': published(editor), 'articleBodies/a': body(editor) });
  const db = rules.as(editor);
  const setStatus = status =>
    updateDoc(doc(db, 'articles/a'), { status, updatedAt: serverTimestamp() });

  await setStatus('draft');
  await assertFails(getDoc(doc(rules.as(null), 'articleBodies/a')));
  const bookmark = { userId: editor.id, articleId: 'a', createdAt: serverTimestamp() };
  await assertFails(setDoc(doc(db, `bookmarks/${editor.id}_a`), bookmark));

  await setStatus('published');
  expect((await getDoc(doc(rules.as(null), 'articles/a'))).get('publishedAt')).toEqual(
    LAST_YEAR,
  );
});

test('the rules order the crops as the catalogue does', async () => {
  const editor = await newEditor();
  const db = rules.as(editor);
  const writes = CROP_IDS.map(crop =>
    setDoc(doc(db, 'articles', crop), {
      ...draft(editor),
      ...filingOf({ kind: 'technique', crop }),
    }),
  );
  await expect(Promise.all(writes)).resolves.toHaveLength(CROP_IDS.length);
});
