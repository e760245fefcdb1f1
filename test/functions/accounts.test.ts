import { bylineOf } from '@duocmua/domain/accounts';

import { setRoles } from '../../functions/src/accounts';
import { BYLINE } from '../../functions/src/core';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const link = { ...BYLINE, exported: true, purge: 'delete' };
const server = setUpServer({}, [
  { holdings: [{ collection: 'samples', links: [link] }] },
]);

const change = (member, fields) => server.write(`users/${member.id}`, fields);
const settle = write => server.fire('accountWritten', write);

describe('openAccount', () => {
  server.testGuards('openAccount', { valid: null });

  test('ten calls at once make one record, one code and the claim', async () => {
    const { uid } = await server.auth.createUser({});
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => server.call('openAccount', null, { id: uid })),
    );
    const account = await server.read(`users/${uid}`);
    expect(answers).toEqual(Array(10).fill(account));
    expect(account).toMatchObject({
      authUid: uid,
      roles: ['farmer'],
      termsAcceptedAt: null,
      createdAt: server.clock.now(),
      referralCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    });
    expect(await server.list('referralCodes')).toEqual([
      { id: account.referralCode, userId: uid },
    ]);
    expect((await server.auth.getUser(uid)).customClaims).toEqual({ roles: ['farmer'] });
  });

  test('lifts no ban', async () => {
    const member = await server.makeMember({ banned: true });
    expect(await server.call('openAccount', null, member)).toMatchObject({
      banned: true,
    });
  });

  test('refuses a guest, and a leftover token brings no account back', async () => {
    const { uid } = await server.auth.createUser({});
    await server.auth.deleteUser(uid);
    for (const caller of [null, { id: uid }]) {
      expect(await server.refusal('openAccount', null, caller)).toEqual({
        code: 'unauthenticated',
      });
    }
    expect(await server.list('users')).toEqual([]);
  });
});

describe('referrals', () => {
  const NOT_FOUND = { code: 'not-found', fault: 'account.fault.referralNotFound' };
  const newcomer = () => server.makeMember({ termsAcceptedAt: null });
  const refusalOf = (member, code) => server.refusal('linkReferral', { code }, member);

  test('a friend is listed once they have a name, and counted once', async () => {
    const [referrer, friend] = [await server.makeMember(), await newcomer()];
    const code = referrer.referralCode.toLowerCase().replace(/^.{4}/, ' $& ');
    await server.call('linkReferral', { code }, friend);
    expect(await server.call('linkReferral', { code }, friend)).toEqual({
      referrerName: referrer.displayName,
    });
    expect(await server.list('referrals')).toEqual([]);

    const setup = await change(friend, {
      displayName: 'Cô Bảy',
      avatarUrl: null,
      termsAcceptedAt: new Date(),
    });
    await settle(setup);
    await settle(await change(friend, { displayName: 'Bảy Lúa' }));
    await settle(setup);
    const rows = await server.list('referrals');
    expect(rows).toMatchObject([
      { referrerId: referrer.id, displayName: 'Bảy Lúa', createdAt: friend.createdAt },
    ]);
    expect(rows[0].id).not.toContain(friend.id);
    expect(await server.read(`users/${referrer.id}`)).toMatchObject({ referralCount: 1 });
  });

  test('an unknown, malformed or own code is not found, and nothing is saved', async () => {
    const friend = await newcomer();
    expect(await refusalOf(friend, 'ZZZZZZZZ')).toEqual(NOT_FOUND);
    expect(await refusalOf(friend, friend.referralCode)).toEqual(NOT_FOUND);
    expect((await refusalOf(friend, 'AB/CD/EF')).fault).toBe(NOT_FOUND.fault);
    expect(await server.read(`users/${friend.id}`)).toMatchObject({ referredBy: null });
  });

  test('two newcomers cannot refer each other', async () => {
    const [a, b] = [await newcomer(), await newcomer()];
    expect(
      await Promise.all([refusalOf(a, b.referralCode), refusalOf(b, a.referralCode)]),
    ).toEqual([NOT_FOUND, NOT_FOUND]);
  });

  test('the step closes with a first code, or with Profile setup', async () => {
    const [first, second, friend] = [
      await server.makeMember(),
      await server.makeMember(),
      await newcomer(),
    ];
    await server.call('linkReferral', { code: first.referralCode }, friend);
    for (const late of [friend, first]) {
      expect((await refusalOf(late, second.referralCode)).fault).toBe(
        'account.fault.referralClosed',
      );
    }
    expect(await server.read(`users/${friend.id}`)).toMatchObject({
      referredBy: first.id,
    });
  });

  server.testGuards('linkReferral', { valid: { code: 'ZZZZZZZZ' } });
});

test('roles changed at once end the same in the record and the claims', async () => {
  const { id } = await server.makeMember({ roles: ['farmer', 'editor'] });
  await Promise.all([
    setRoles(server, id, { expert: true }),
    setRoles(server, id, { editor: false }),
  ]);
  const roles = ['farmer', 'expert'];
  expect(await server.read(`users/${id}`)).toMatchObject({ roles });
  expect((await server.auth.getUser(id)).customClaims).toEqual({ roles });
});

test('every copy of a byline follows the account, though events come out of order', async () => {
  const [member, other] = [await server.makeMember(), await server.makeMember()];
  const batch = server.db.batch().set(server.db.doc('samples/other'), bylineOf(other));
  for (let made = 0; made < 205; made += 1) {
    batch.set(server.db.doc(`samples/${made}`), bylineOf(member));
  }
  await batch.commit();

  const latest = {
    displayName: 'Kỹ sư Lan',
    avatarUrl: 'new.jpg',
    roles: ['farmer', 'expert'],
  };
  const earlier = await change(member, { displayName: 'Lan' });
  await settle(await change(member, latest));
  await settle(earlier);
  expect(await server.list('samples')).toMatchObject([
    ...Array(205).fill(bylineOf({ ...member, ...latest })),
    bylineOf(other),
  ]);
});

test('a replaced avatar is removed, and a rename removes none', async () => {
  const member = await server.makeMember();
  const base64 = (await testPhoto()).toString('base64');
  let url;
  for (const id of ['first', 'second']) {
    ({ url } = await server.call('putPhoto', { id, base64 }, member));
    await settle(await change(member, { avatarUrl: url }));
  }
  await settle(await change(member, { displayName: 'Lan' }));
  const keys = [...server.bucket.files.keys()];
  expect(keys).toHaveLength(2);
  expect(url).toContain(keys[0]);
});
