import { exportParts } from '../support/privacy/exportParts';
import { addSamples, samples } from '../support/privacy/samples';
import { setUpServer } from '../support/server';

const server = setUpServer({}, [samples]);

server.testGuards('exportMyData', {
  valid: null,
  malformed: [
    { link: 'users.referredBy', after: 'users/a' },
    ...['', 'samples', 'samples/', 'samples/..', 'users/a', 'users/a/samples/b'].map(
      after => ({ link: 'samples.authorId', after }),
    ),
  ],
});

describe('the export', () => {
  test('holds the sign-in and the record, also of a banned account', async () => {
    const member = await server.makeMember({ banned: true, createdAt: 0 });
    const { records, next } = await server.call('exportMyData', null, member);
    expect(next).toBeNull();
    expect(
      Object.fromEntries(records.map(each => [each.kind, each.fields])),
    ).toMatchObject({
      signIn: { phoneNumber: member.phone },
      users: { displayName: member.displayName, createdAt: '1970-01-01T00:00:00.000Z' },
    });
  });

  test('of a large account comes in small parts, with each record once', async () => {
    const member = await server.makeMember();
    await addSamples(server, member, 450, { note: 'ạ'.repeat(1000) });
    const parts = await exportParts(server, member);
    const paths = parts
      .flat()
      .filter(({ kind }) => kind === 'samples')
      .map(({ path }) => path);
    expect([paths.length, new Set(paths).size]).toEqual([450, 450]);
    expect(
      Math.max(...parts.map(part => Buffer.byteLength(JSON.stringify(part)))),
    ).toBeLessThan(420_000);
  });

  test("gives nothing of another person's, whatever the cursor names", async () => {
    const [member, other] = await Promise.all([server.makeMember(), server.makeMember()]);
    await addSamples(server, other, 3);
    for (const after of ['users/0', `users/${member.id}`, `users/${other.id}`]) {
      const part = await server.call(
        'exportMyData',
        { link: 'users.__name__', after },
        member,
      );
      expect(JSON.stringify(part)).toContain(member.referralCode);
      expect(JSON.stringify(part)).not.toContain(other.id);
    }
  });
});

test("an editor's export holds their acts, but not whom they concerned", async () => {
  const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  const { id: userId } = await server.makeMember();
  await server.call('setBanned', { userId, isBanned: true }, editor);
  const records = (await exportParts(server, editor)).flat();
  expect(records.find(({ kind }) => kind === 'auditLog').fields).toEqual({
    action: 'banned',
    editorId: editor.id,
    editorName: editor.displayName,
    createdAt: expect.any(String),
  });
});
