import { DAY_MS } from '@duocmua/domain/dates';
import { blockId } from '@duocmua/domain/moderation';
import { formatPhone } from '@duocmua/domain/signIn';

import { operatorScript } from '../support/operatorScript';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();

let editor;
let lan;
beforeEach(async () => {
  editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  lan = await named('Đặng Thị Lan');
});

async function rename({ id }, displayName) {
  await server.fire('memberRenamed', await server.write(`users/${id}`, { displayName }));
}

async function named(displayName) {
  const member = await server.makeMember();
  await rename(member, displayName);
  return member;
}

const page = (query, cursor = null) =>
  server.call('findMembers', { query, cursor }, editor);
const find = async query => (await page(query)).rows.map(({ id }) => id);
const record = ({ id }) => server.read(`users/${id}`);
const claims = async ({ id }) => (await server.auth.getUser(id)).customClaims.roles;
const acts = async () =>
  (await server.list('auditLog')).map(({ action }) => action).sort();
const setExpert = isExpert =>
  server.call('setExpert', { userId: lan.id, isExpert }, editor);
const setBanned = isBanned =>
  server.call('setBanned', { userId: lan.id, isBanned }, editor);

test('a member is found by name, code or number, as people type them', async () => {
  await named('Đặng Văn Tám');
  const code = lan.referralCode.toLowerCase().replace(/^..../, '$& ');
  for (const text of [
    'dang thi lan',
    'LAN đặng',
    'thi la',
    'Đặng Lan'.normalize('NFD'),
    code,
    lan.phone,
    formatPhone(lan.phone),
  ]) {
    expect({ text, found: await find({ text }) }).toEqual({ text, found: [lan.id] });
  }
  for (const text of ['lan tam', '0900 999', '0399 999 999', '!!!', '']) {
    expect({ text, found: await find({ text }) }).toEqual({ text, found: [] });
  }
});

test('no answer holds a phone number or whom a member has blocked', async () => {
  await server.write(`users/${lan.id}`, { blockedIds: ['someone'] });
  const answers = [
    await page({ text: lan.phone }),
    await server.call('getMember', { userId: lan.id }, editor),
    await setExpert(true),
    await setBanned(true),
  ];
  for (const answer of answers.map(one => JSON.stringify(one))) {
    expect(answer).toContain(lan.referralCode);
    expect(answer).not.toMatch(new RegExp(`${lan.phone.slice(3)}|someone`));
  }
});

test('people who share a name come a page at a time', async () => {
  await Promise.all(Array.from({ length: 21 }, () => named('Nguyễn Văn Ba')));
  const first = await page({ text: 'nguyen ba' });
  const second = await page({ text: 'nguyen ba' }, first.next);
  expect([first.rows.length, second.rows.length, second.next]).toEqual([20, 1, null]);
  expect(first.rows).not.toContainEqual(second.rows[0]);
});

test('the search follows a new name, and a late event brings back no purged one', async () => {
  await rename(lan, 'Cô Bảy');
  expect([await find({ text: 'lan' }), await find({ text: 'co bay' })]).toEqual([
    [],
    [lan.id],
  ]);
  const late = await server.write(`users/${lan.id}`, { displayName: 'Cô Tám' });
  await server.write(`users/${lan.id}`, null);
  await server.fire('memberRenamed', late);
  expect(await server.list('memberNames')).toEqual([]);
});

test('the expert role is granted and revoked, with one record for each change', async () => {
  await setExpert(true);
  await setExpert(true);
  expect(await claims(lan)).toEqual(['farmer', 'expert']);
  expect(await find({ group: 'expert' })).toEqual([lan.id]);
  expect(await server.list('auditLog')).toMatchObject([
    { editorId: editor.id, userId: lan.id, userName: 'Đặng Thị Lan' },
  ]);

  await setExpert(false);
  expect([(await record(lan)).roles, await claims(lan)]).toEqual([
    ['farmer'],
    ['farmer'],
  ]);
  expect(await acts()).toEqual(['expertGranted', 'expertRevoked']);
});

test('the claim is ready before the record makes the app renew its token', async () => {
  const setClaims = server.auth.setCustomUserClaims.bind(server.auth);
  let rolesThen;
  jest
    .spyOn(server.auth, 'setCustomUserClaims')
    .mockImplementationOnce(async (...args) => {
      await setClaims(...args);
      rolesThen = [await claims(lan), (await record(lan)).roles];
    });
  await setExpert(true);
  expect(rolesThen).toEqual([['farmer', 'expert'], ['farmer']]);
});

test('a ban holds at once against the same token, until it is lifted', async () => {
  const upload = [
    'putPhoto',
    { id: 'p1', base64: (await testPhoto()).toString('base64') },
    lan,
  ];
  await setBanned(true);
  await setBanned(true);
  expect(await server.refusal(...upload)).toEqual({
    code: 'permission-denied',
    fault: 'failure.banned',
  });
  expect(await find({ group: 'banned' })).toEqual([lan.id]);
  await setBanned(false);
  await server.call(...upload);
  expect(await acts()).toEqual(['banned', 'unbanned']);
});

test('an editor bans neither themself nor another editor', async () => {
  for (const { id } of [
    editor,
    await server.makeMember({ roles: ['farmer', 'editor'] }),
  ]) {
    expect(
      await server.refusal('setBanned', { userId: id, isBanned: true }, editor),
    ).toEqual({
      code: 'permission-denied',
      fault: 'moderation.fault.editorBan',
    });
  }
  expect(await acts()).toEqual([]);
});

test('an account that is gone, or being purged, cannot be changed', async () => {
  const leaving = await server.makeMember({
    banned: true,
    deletionRequestedAt: Date.now() - 8 * DAY_MS,
  });
  for (const userId of ['gone', leaving.id]) {
    expect(await server.call('getMember', { userId }, editor)).toBeNull();
    expect(
      await server.refusal('setBanned', { userId, isBanned: false }, editor),
    ).toEqual({ code: 'not-found' });
    expect(await server.refusal('setExpert', { userId, isExpert: true }, editor)).toEqual(
      { code: 'not-found' },
    );
  }
});

test('the account lists a block, and an event that comes late does not undo an unblock', async () => {
  const path = `blocks/${blockId(lan.id, editor.id)}`;
  const blocked = await server.write(path, { userId: lan.id, blockedId: editor.id });
  await server.fire('blockWritten', blocked);
  await server.fire('blockWritten', blocked);
  expect((await record(lan)).blockedIds).toEqual([editor.id]);
  await server.fire('blockWritten', await server.write(path, null));
  await server.fire('blockWritten', blocked);
  expect((await record(lan)).blockedIds).toEqual([]);
});

test("the operator's script appoints and dismisses an editor", async () => {
  const script = operatorScript('appointEditor', server.db.projectId);
  const { stdout } = await script(...formatPhone(lan.phone).split(' '));
  expect(stdout).toContain(`"Đặng Thị Lan" (${lan.referralCode}) is an editor`);
  expect(await claims(lan)).toEqual(['farmer', 'editor']);

  await script(lan.referralCode, '--revoke');
  expect((await record(lan)).roles).toEqual(['farmer']);
  expect(await acts()).toEqual(['editorGranted', 'editorRevoked']);
  await expect(script('0399999999')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No member has'),
  });
}, 90_000);

server.testGuards('findMembers', {
  role: 'editor',
  valid: { query: { text: 'lan' }, cursor: null },
  malformed: [
    { query: { group: 'farmer' }, cursor: null },
    { query: { text: 'a'.repeat(1000) }, cursor: null },
    { query: { text: 'lan' }, cursor: 'a/b' },
  ],
});
server.testGuards('getMember', {
  role: 'editor',
  valid: { userId: 'u1' },
  malformed: [{ userId: 'a/b' }],
});
server.testGuards('setExpert', {
  role: 'editor',
  valid: { userId: 'u1', isExpert: true },
});
server.testGuards('setBanned', {
  role: 'editor',
  valid: { userId: 'u1', isBanned: true },
});
