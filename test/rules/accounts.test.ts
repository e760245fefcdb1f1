import { readFileSync } from 'node:fs';

import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { CROP_IDS } from '@duocmua/domain/crops';
import { FORMER_PROVINCES, PROVINCE_CODES, REGION_CODES } from '@duocmua/domain/places';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteField,
  doc,
  limit,
  orderBy,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRules, storedAccount, THEMSELVES } from '../support/rules';

const rules = setUpRules();
const profile = {
  displayName: 'Cô Bảy',
  avatarUrl: 'https://photos.duocmua.example/a/b.jpg',
  province: '80',
  formerProvince: 'long-an',
  regionCode: 'mekong',
  crops: ['rice', 'mango'],
};
const ownRecord = member => doc(rules.as(member), 'users', member.id);

rules.table('users', {
  path: owner => `users/${owner.id}`,
  doc: storedAccount,
  change: () => profile,
  allow: { get: THEMSELVES, update: ['owner'] },
  forged: [
    { roles: ['farmer', 'editor'] },
    { authUid: 'other' },
    { referralCode: 'AAAAAAAA' },
    { referredBy: 'other' },
    { referralCount: 9 },
    { unreadNotices: 9 },
    { banned: true },
    { pausedUntil: new Date(0) },
    { createdAt: new Date(0) },
    { deletionRequestedAt: new Date(0) },
    { termsAcceptedAt: null },
    { termsAcceptedAt: new Date(0) },
    { displayName: ' Cô Bảy' },
    { displayName: deleteField() },
    { province: '02' },
    { regionCode: 'south' },
    { crops: ['wheat'] },
    { crops: ['rice', 'rice'] },
  ],
  lengths: {
    displayName: ACCOUNT_LIMITS.displayName,
    crops: { ...ACCOUNT_LIMITS.crops, item: position => CROP_IDS[position] },
  },
});

for (const [name, field] of [
  ['referrals', 'referrerId'],
  ['notices', 'userId'],
]) {
  rules.table(name, {
    doc: owner => ({ [field]: owner.id, createdAt: serverTimestamp() }),
    list: owner => [
      where(field, '==', owner.id),
      orderBy('createdAt', 'desc'),
      limit(20),
    ],
    allow: { get: THEMSELVES, list: THEMSELVES },
  });
}

for (const name of ['referralCodes', 'signInCodes', 'rateLimits', 'uploads']) {
  rules.table(name, { doc: owner => ({ userId: owner.id }), allow: {} });
}

test('Profile setup must accept the terms, and may be sent twice', async () => {
  const record = ownRecord(await rules.member({ termsAcceptedAt: null }));
  await assertFails(updateDoc(record, profile));
  const setup = { ...profile, termsAcceptedAt: serverTimestamp() };
  await assertSucceeds(updateDoc(record, setup));
  await assertSucceeds(updateDoc(record, setup));
});

test('a pause that has ended holds nobody back', async () => {
  const member = await rules.member({ pausedUntil: Date.now() - 1000 });
  await assertSucceeds(updateDoc(ownRecord(member), profile));
});

test('every former province can be saved', async () => {
  const record = ownRecord(await rules.member());
  for (const { province, formerProvince, regionCode } of FORMER_PROVINCES) {
    await assertSucceeds(updateDoc(record, { province, formerProvince, regionCode }));
  }
});

test.each([
  ['cropIds', CROP_IDS],
  ['isProvince', PROVINCE_CODES],
  ['isRegion', REGION_CODES],
])("the list in %s is the domain's", (name, ids) => {
  const source = readFileSync(require.resolve('../../firestore.rules'), 'utf8');
  const [body] = new RegExp(`function ${name}\\([^}]+`).exec(source);
  expect(Array.from(body.matchAll(/'(\w+)'/g), match => match[1])).toEqual(ids);
});
