import { bylineOf } from '@duocmua/domain/accounts';
import { DAY_MS } from '@duocmua/domain/dates';
import { DELETION_GRACE_MS } from '@duocmua/domain/privacy';
import { formatPhone } from '@duocmua/domain/signIn';
import { DocumentReference } from 'firebase-admin/firestore';

import { operatorScript } from '../support/operatorScript';
import { testPhoto } from '../support/photo';
import { addSamples, samples } from '../support/privacy/samples';
import { setUpServer } from '../support/server';

jest.mock('firebase-functions/logger');

const apple = { revoke: jest.fn() };
const server = setUpServer({ apple }, [samples]);

beforeEach(() => apple.revoke.mockReset());

const NO_APPLE = { appleCode: null };
const ask = member => server.call('requestDeletion', NO_APPLE, member);
const askedAt = async ({ id }) => (await server.read(`users/${id}`)).deletionRequestedAt;

async function makeDue(...members) {
  await Promise.all(members.map(ask));
  server.clock.advance(DELETION_GRACE_MS);
}

server.testGuards('requestDeletion', { valid: NO_APPLE });
server.testGuards('cancelDeletion', { valid: null });

describe('a deletion request', () => {
  test('keeps its first date and mails the operator once, without name or number', async () => {
    const member = await server.makeMember({ banned: true });
    server.clock.set('2027-01-08T09:00:00+07:00');
    const requestedAt = server.clock.now();
    await Promise.all([ask(member), ask(member)]);
    server.clock.advance(DAY_MS);
    expect(await ask(member)).toEqual({ requestedAt });
    expect(server.mail.sent).toMatchObject([
      { to: server.settings.operatorEmail, text: expect.stringContaining('16/01/2027') },
    ]);
    expect(server.mail.sent[0].text).not.toMatch(
      new RegExp(`${member.displayName}|${member.phone.slice(3)}`),
    );
  });

  test("is for the caller's own account alone", async () => {
    const [member, other] = await Promise.all([server.makeMember(), server.makeMember()]);
    await server.call('requestDeletion', { ...NO_APPLE, uid: other.id }, member);
    expect([await askedAt(member), await askedAt(other)]).toEqual([
      server.clock.now(),
      null,
    ]);
  });

  test('stands when the mail server is down', async () => {
    const member = await server.makeMember();
    jest.spyOn(server.mail, 'send').mockRejectedValue(new Error('down'));
    expect(await ask(member)).toEqual({ requestedAt: await askedAt(member) });
  });

  test("waits for Apple's revocation, and a retry doesn't use the code again", async () => {
    const member = await server.makeMember();
    const input = { appleCode: 'fresh' };
    const refused = { code: 'unavailable', fault: 'privacy.fault.apple' };
    apple.revoke
      .mockRejectedValueOnce(new Error('down'))
      .mockResolvedValueOnce('codeRefused')
      .mockResolvedValueOnce('revoked');
    expect(await server.refusal('requestDeletion', input, member)).toEqual(refused);
    expect(await server.refusal('requestDeletion', input, member)).toEqual(refused);
    expect(await askedAt(member)).toBeNull();
    await server.call('requestDeletion', input, member);
    await server.call('requestDeletion', input, member);
    expect(apple.revoke.mock.calls).toEqual(Array(3).fill(['fresh']));
    expect(await askedAt(member)).toBe(server.clock.now());
  });

  test('can be cancelled for seven days, and is purged only after them', async () => {
    const [stays, goes] = await Promise.all([
      server.makeMember({ banned: true }),
      server.makeMember(),
    ]);
    await makeDue(stays, goes);
    server.clock.advance(-1);
    await server.runJob('purgeAccounts');
    expect(await server.read(`users/${goes.id}`)).toMatchObject({ banned: false });
    await server.call('cancelDeletion', null, stays);
    server.clock.advance(1);
    expect(await server.refusal('cancelDeletion', null, goes)).toEqual({
      code: 'failed-precondition',
      fault: 'privacy.fault.tooLate',
    });
    await server.runJob('purgeAccounts');
    expect(await server.list('users')).toMatchObject([
      { id: stays.id, deletionRequestedAt: null },
    ]);
  });
});

test("the operator's script files a request, but only when confirmed", async () => {
  const member = await server.makeMember();
  const { uid: id } = await server.auth.createUser({ email: 'lan@example.com' });
  const typed = formatPhone(member.phone).split(' ');
  const script = operatorScript('requestDeletion', server.db.projectId);

  expect((await script(...typed)).stdout).toContain(member.displayName);
  expect(await askedAt(member)).toBeNull();
  await Promise.all([
    script(...typed, '--confirm'),
    script('lan@example.com', '--confirm'),
    expect(script('0399999999', '--confirm')).rejects.toThrow('Nobody signs in with'),
  ]);
  expect([await askedAt(member), await askedAt({ id })]).toEqual([
    expect.any(Number),
    expect.any(Number),
  ]);
}, 90_000);

describe('the purge', () => {
  test("empties what a link names, and leaves the rest and other people's documents", async () => {
    const [member, other] = await Promise.all([
      server.makeMember({ roles: ['farmer', 'expert'], avatarUrl: 'https://p/a.jpg' }),
      server.makeMember(),
    ]);
    const fields = {
      body: 'Lúa',
      note: 'Gọi tôi',
      tags: ['a'],
      price: 5,
      photoUrls: ['https://p/b.jpg'],
      readers: [member.id, other.id],
    };
    await server.write('samples/a', { ...bylineOf(member), ...fields });
    await server.write('samples/b', { ...bylineOf(other), ...fields });
    await makeDue(member);
    await server.runJob('purgeAccounts');
    expect(await server.list('samples')).toEqual([
      {
        id: 'a',
        authorId: null,
        authorName: null,
        authorAvatarUrl: null,
        authorIsExpert: false,
        body: 'Lúa',
        note: '',
        tags: [],
        price: null,
        photoUrls: [],
        readers: [other.id],
      },
      { id: 'b', ...bylineOf(other), ...fields },
    ]);
  });

  test('is finished by the next run when cut short, and a leftover token does nothing', async () => {
    const member = await server.makeMember();
    const photo = { id: 'p', base64: (await testPhoto()).toString('base64') };
    await server.call('putPhoto', photo, member);
    await addSamples(server, member, 450);
    await makeDue(member);
    const left = async () =>
      (await server.list('samples')).filter(({ authorId }) => authorId).length;

    const { update } = DocumentReference.prototype;
    const made = [];
    const cut = jest
      .spyOn(DocumentReference.prototype, 'update')
      .mockImplementation(function (changes) {
        if (made.length === 250) {
          return Promise.reject(new Error('killed'));
        }
        made.push(update.call(this, changes));
        return made.at(-1);
      });
    await expect(server.runJob('purgeAccounts')).rejects.toThrow('unfinished: 1');
    await Promise.all(made);
    cut.mockRestore();
    expect(await left()).toBe(200);
    expect(await server.refusal('putPhoto', photo, member)).toMatchObject({
      code: 'permission-denied',
    });

    await server.runJob('purgeAccounts');
    for (const [name, input] of Object.entries({
      openAccount: null,
      cancelDeletion: null,
      putPhoto: photo,
    })) {
      expect(await server.refusal(name, input, member)).toEqual({
        code: 'unauthenticated',
      });
    }
    expect([await left(), server.bucket.files.size, await server.list('users')]).toEqual([
      0,
      0,
      [],
    ]);
  });

  test('goes on to the next account when one fails', async () => {
    await makeDue(await server.makeMember(), await server.makeMember());
    jest.spyOn(server.bucket, 'list').mockRejectedValueOnce(new Error('down'));
    await expect(server.runJob('purgeAccounts')).rejects.toThrow('unfinished: 1');
    expect(await server.list('users')).toHaveLength(1);
  });
});
