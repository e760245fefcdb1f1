import type { CallArguments, Refusal } from './calls';
import type { MemberOptions } from '../members';
import type { Member, Role } from '@duocmua/domain/accounts';

export type Guards = {
  /** Well-formed input, or a function that makes it. */
  valid: unknown;
  /** Who may call: `guest` is anyone, and the default is any member. */
  role?: Role | 'guest';
  /** More inputs to refuse, besides those of the wrong shape. */
  malformed?: unknown[];
};

type Server = {
  refusal(name: string, ...call: CallArguments): Promise<Refusal>;
  makeMember(options?: MemberOptions): Promise<Member>;
};

const ROLES: Role[] = ['farmer', 'expert', 'editor'];

export function testGuards(
  server: Server,
  name: string,
  { valid, role = 'farmer', malformed = [] }: Guards,
): void {
  const input = async () => (typeof valid === 'function' ? valid() : valid);
  const codeOf = async (...call: CallArguments) =>
    (await server.refusal(name, ...call)).code;

  if (role !== 'guest') {
    test(`${name} refuses a guest, and a token whose account is gone`, async () => {
      expect(await codeOf(await input(), null)).toBe('unauthenticated');
      expect(await codeOf(await input(), { id: 'gone', roles: ROLES })).toBe(
        'unauthenticated',
      );
    });
  }

  if (role === 'expert' || role === 'editor') {
    test(`${name} refuses all but an ${role}, whatever the token claims`, async () => {
      const other = await server.makeMember({
        roles: ROLES.filter(held => held !== role),
      });
      expect(await codeOf(await input(), other)).toBe('permission-denied');
      expect(await codeOf(await input(), { ...other, roles: ROLES })).toBe(
        'permission-denied',
      );
    });
  }

  test(`${name} refuses malformed input`, async () => {
    const caller = await server.makeMember({ roles: ROLES });
    const good = await input();
    const spoilt = Object.keys(good ?? {}).map(field => ({ ...good, [field]: [[]] }));
    for (const data of ['text', 7, [[]], ...spoilt, ...malformed]) {
      const code = await codeOf(data, caller).catch(String);
      expect({ data, code }).toEqual({ data, code: 'invalid-argument' });
    }
  });
}
