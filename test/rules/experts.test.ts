import { bylineOf } from '@duocmua/domain/accounts';
import { askerOf, NEW_QUESTION, QUESTION_LIMITS } from '@duocmua/domain/experts';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { storedFields } from '../../functions/src/experts/store';
import { questionWith } from '../support/questions';
import { ANY_OWNER, setUpRules, THEMSELVES } from '../support/rules';
import { uniqueId } from '../support/unique';

const rules = setUpRules();
const READERS = ['owner', 'expert', 'banned', 'paused'];
const PHOTOS = { min: 0, max: QUESTION_LIMITS.photos, item: at => `https://p/${at}.jpg` };
const SUMMARY = {
  crop: 'rice',
  doubt: null,
  results: [{ name: { vi: 'Đạo ôn', en: 'Rice blast' }, confidence: 0.82 }],
};

const question = owner => ({
  ...askerOf(owner),
  ...NEW_QUESTION,
  crop: 'rice',
  text: 'Lúa bị vàng lá từ chóp',
  photoUrls: [],
  diagnosisId: null,
  diagnosis: null,
  createdAt: serverTimestamp(),
  openFrom: serverTimestamp(),
});
const followUp = (author, questionId) => ({
  ...bylineOf(author),
  questionId,
  text: 'Lúa được 35 ngày',
  photoUrls: [],
  createdAt: serverTimestamp(),
});
const expert = options => rules.member({ roles: ['farmer', 'expert'], ...options });
const allowed = request =>
  request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

rules.table('diagnoses', {
  doc: owner => ({ userId: owner.id, ...SUMMARY, discardAt: null }),
  list: owner => [
    where('userId', '==', owner.id),
    where('discardAt', '==', null),
    orderBy('createdAt', 'desc'),
  ],
  allow: {
    get: THEMSELVES,
    list: THEMSELVES,
    delete: ['owner'],
  },
});

rules.table('questions', {
  doc: question,
  change: () => ({ state: 'closed' }),
  list: owner => [where('askerId', '==', owner.id)],
  allow: { get: READERS, list: ANY_OWNER, create: ['owner'] },
  forged: [
    { askerId: 'other' },
    { askerName: 'Người khác' },
    { place: { province: '01', formerProvince: null } },
    { crop: 'wheat' },
    { state: 'answered' },
    { expertId: 'other' },
    { answer: 'Tự trả lời lấy' },
    { isFinal: true },
    { createdAt: new Date(0) },
    { openFrom: new Date(0) },
    { diagnosis: SUMMARY },
    { diagnosisId: 'none', diagnosis: SUMMARY, photoUrls: ['https://p/0.jpg'] },
  ],
  lengths: { text: QUESTION_LIMITS.text, photoUrls: PHOTOS },
});

rules.table('followUps', {
  given: owner => ({ 'questions/q': question(owner) }),
  doc: owner => followUp(owner, 'q'),
  list: () => [where('questionId', '==', 'q')],
  allow: { get: READERS, list: READERS, create: ['owner'] },
  forged: [
    { authorId: 'other' },
    { authorIsExpert: true },
    { questionId: 'none' },
    { createdAt: new Date(0) },
  ],
  lengths: { text: { ...QUESTION_LIMITS.followUp, min: 1 }, photoUrls: PHOTOS },
});

test('an unsaved result is unreadable after its day', async () => {
  const owner = await rules.member();
  await rules.given({ 'diagnoses/old': { userId: owner.id, discardAt: new Date(0) } });
  expect(await allowed(getDoc(doc(rules.as(owner), 'diagnoses/old')))).toBe(false);
});

test('an expert reads questions and follow-ups in their own crops only, and not once banned', async () => {
  await rules.given({ 'questions/rice': question(await rules.member()) });
  const reads = async member => {
    const db = rules.as(await member);
    const list = (path, ...filters) => getDocs(query(collection(db, path), ...filters));
    return Promise.all(
      [
        getDoc(doc(db, 'questions/rice')),
        list('followUps', where('questionId', '==', 'rice')),
        list('questions', where('crop', 'in', ['rice', 'tea'])),
        list('questions'),
      ].map(allowed),
    );
  };
  const crops = ['rice', 'tea'];

  expect(await reads(expert({ crops }))).toEqual([true, true, true, false]);
  expect(await reads(expert({ crops: ['tea'] }))).not.toContain(true);
  expect(await reads(expert({ crops, banned: true }))).not.toContain(true);
  expect(await reads(rules.member({ crops }))).not.toContain(true);
});

test("a question's diagnosis and first photo must be those that the server handed off", async () => {
  const owner = await rules.member();
  const photoUrl = 'https://p/diagnosed.jpg';
  const send = async (changes, { userId = owner.id, ...handOff } = {}) => {
    const id = uniqueId();
    await rules.given({
      [`diagnoses/${id}`]: {
        userId,
        handOff: { questionId: id, photoUrl, summary: SUMMARY, ...handOff },
      },
    });
    const handedOff = { diagnosisId: id, diagnosis: SUMMARY, photoUrls: [photoUrl] };
    return allowed(
      setDoc(doc(rules.as(owner), `questions/${id}`), {
        ...question(owner),
        ...handedOff,
        ...changes,
      }),
    );
  };
  const surer = { ...SUMMARY, results: [{ ...SUMMARY.results[0], confidence: 0.99 }] };

  expect(await send({})).toBe(true);
  expect(await send({ diagnosis: surer })).toBe(false);
  expect(await send({ photoUrls: ['https://p/other.jpg', photoUrl] })).toBe(false);
  expect(await send({ photoUrls: [] })).toBe(false);
  expect(await send({}, { questionId: 'another' })).toBe(false);
  expect(await send({}, { userId: 'other' })).toBe(false);
});

test.each([
  ['open', {}, {}, [true, false, false]],
  ['claimed', { asked: 50, claimed: 47 }, {}, [true, true, false]],
  ['lapsed', { asked: 50, claimed: 49 }, {}, [true, false, false]],
  ['answered', { asked: 400, claimed: 340, answered: 335 }, {}, [true, true, false]],
  [
    'answered 14 days ago',
    { asked: 400, claimed: 340, answered: 337 },
    {},
    [false, false, false],
  ],
  ['asked 14 days ago', { asked: 337, claimed: 2 }, {}, [false, false, false]],
  [
    'closed',
    { asked: 3, claimed: 2, answered: 1 },
    { state: 'closed' },
    [false, false, false],
  ],
])(
  'a photo alone from the asker, its expert and another, once %s',
  async (_name, history, changes, expected) => {
    const people = await Promise.all([rules.member(), expert(), expert()]);
    const { id, ...fields } = questionWith(people[0], { ...history, by: people[1] });
    await rules.given({ [`questions/${id}`]: storedFields({ ...fields, ...changes }) });

    const sent = people.map(author =>
      setDoc(doc(rules.as(author), `followUps/${uniqueId()}`), {
        ...followUp(author, id),
        text: '',
        photoUrls: ['https://p/0.jpg'],
      }),
    );
    expect(await Promise.all(sent.map(allowed))).toEqual(expected);
  },
);
