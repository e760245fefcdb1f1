import { DAY_MS, MINUTE_MS } from '@duocmua/domain/dates';
import { SIGN_IN_LIMITS } from '@duocmua/domain/signIn';

import { setUpServer } from '../support/server';
import { uniqueId, uniquePhone } from '../support/unique';

jest.mock('firebase-functions/logger');

const DAILY_CAP = 12;
const server = setUpServer({ settings: { smsDailyCap: DAILY_CAP } });
const EXPIRED = 'account.fault.codeExpired';
const LOCKED = 'account.fault.codeLocked';
const UNTIL_MIDNIGHT = 'failure.tryAgainAt {"until":"00:00 09/01/2027"}';

let phone;
beforeEach(() => {
  phone = uniquePhone();
  server.clock.set('2027-01-08T06:30+07:00');
});

const send = (to = phone, origin) =>
  server.call('sendCode', { phone: to, language: 'vi' }, null, origin);
const verify = (code, attemptId = uniqueId()) =>
  server.call('verifyCode', { phone, code, attemptId });
const outcomeOf = call =>
  call.then(
    () => 'accepted',
    error => error.details?.fault ?? error.message,
  );
const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, () => outcomeOf(call())));
const lastCode = () => /\d{6}/.exec(server.sms.sent.at(-1).text)[0];
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function signIn() {
  await send();
  return verify(lastCode());
}

describe('a code', () => {
  test('opens an account, and later the same one', async () => {
    await send(phone.replace(/^\+84(\d{3})/, '0$1 '));
    expect(server.sms.sent[0].to).toBe(phone);
    const { token, account } = await verify(lastCode());
    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid).toBe(
      account.id,
    );
    expect(await server.read(`users/${account.id}`)).toEqual(account);
    expect(await server.auth.getUser(account.id)).toMatchObject({
      phoneNumber: phone,
      customClaims: { roles: ['farmer'] },
    });
    expect((await signIn()).account).toEqual(account);
  });

  test('gives a uid that does not follow from the number', async () => {
    const { account } = await signIn();
    await server.auth.deleteUser(account.id);
    expect((await signIn()).account.id).not.toBe(account.id);
  });

  test('leaves no code, number or address in the database, and is swept away', async () => {
    await send(phone, { ip: '203.0.113.7' });
    const stored = JSON.stringify([
      await server.list('signInCodes'),
      await server.list('rateLimits'),
    ]);
    expect(stored).not.toMatch(
      new RegExp(`\\b${lastCode()}\\b|${phone.slice(3)}|203\\.0`),
    );
    await server.runJob('sweepSignInCodes');
    expect(await server.list('signInCodes')).toHaveLength(1);
    server.clock.advance(DAY_MS);
    await server.runJob('sweepSignInCodes');
    expect(await server.list('signInCodes')).toEqual([]);
  });

  test('works for one of ten who send it at once', async () => {
    await send();
    expect((await atOnce(10, () => verify(lastCode()))).sort()).toEqual([
      'accepted',
      ...Array(9).fill(EXPIRED),
    ]);
  });

  test('is answered again for the attempt whose answer was lost', async () => {
    await send();
    const attemptId = uniqueId();
    const { account } = await verify(lastCode(), attemptId);
    expect((await verify(lastCode(), attemptId)).account).toEqual(account);
    expect(await outcomeOf(verify(otherThan(lastCode()), attemptId))).toBe(EXPIRED);
  });

  test.each([
    [5 * MINUTE_MS - 1, 'accepted'],
    [5 * MINUTE_MS, EXPIRED],
  ])('after %d ms is %s', async (age, outcome) => {
    await send();
    server.clock.advance(age);
    expect(await outcomeOf(verify(lastCode()))).toBe(outcome);
  });

  test('works for its own number only', async () => {
    await send(uniquePhone());
    expect(await outcomeOf(verify(lastCode()))).toBe(EXPIRED);
  });

  test('works on the fifth try', async () => {
    await send();
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await outcomeOf(verify(otherThan(lastCode())))).toBe(
        `account.fault.codeWrong {"triesLeft":${triesLeft}}`,
      );
    }
    expect(await outcomeOf(verify(lastCode()))).toBe('accepted');
  });

  test('is checked against five of thirty guesses made at once, then locked', async () => {
    await send();
    const outcomes = await atOnce(30, () => verify(otherThan(lastCode())));
    expect(outcomes.filter(outcome => outcome.includes('codeWrong'))).toHaveLength(4);
    expect(outcomes.filter(outcome => outcome === LOCKED)).toHaveLength(26);
    expect(await outcomeOf(verify(lastCode()))).toBe(LOCKED);
    expect(await outcomeOf(send())).toBe('account.fault.resendWait {"seconds":60}');
    server.clock.advance(MINUTE_MS);
    expect(await outcomeOf(signIn())).toBe('accepted');
  });
});

describe('sending', () => {
  test('ten requests at once make one SMS', async () => {
    expect(await atOnce(10, send)).toEqual(Array(10).fill('accepted'));
    expect(server.sms.sent).toHaveLength(1);
  });

  test('a resend waits 60 s, and ends the earlier code', async () => {
    await send();
    const first = lastCode();
    server.clock.advance(59_999);
    expect(await send()).toEqual({ resendInSeconds: 1 });
    expect(server.sms.sent).toHaveLength(1);
    server.clock.advance(1);
    expect(await send()).toEqual({ resendInSeconds: 60 });
    expect(await outcomeOf(verify(first))).toContain('codeWrong');
    expect(await outcomeOf(verify(lastCode()))).toBe('accepted');
  });

  test("a number's daily cap holds until midnight in Vietnam", async () => {
    for (let sent = 0; sent < SIGN_IN_LIMITS.dailyPerNumber; sent += 1) {
      await send(phone, { ip: `203.0.113.${sent}` });
      server.clock.advance(10 * MINUTE_MS);
    }
    expect(await outcomeOf(send())).toBe(UNTIL_MIDNIGHT);
    server.clock.set('2027-01-09T00:00+07:00');
    await send();
    expect(server.sms.sent).toHaveLength(SIGN_IN_LIMITS.dailyPerNumber + 1);
  });

  test("an address's daily cap holds, whatever address the caller claims", async () => {
    for (let asked = 0; asked < SIGN_IN_LIMITS.dailyPerAddress; asked += 1) {
      await send(phone, { ip: '203.0.113.7' });
    }
    expect(
      await outcomeOf(send(uniquePhone(), { ip: '198.51.100.1, 203.0.113.7' })),
    ).toBe(UNTIL_MIDNIGHT);
    expect(await outcomeOf(send(uniquePhone(), { ip: '203.0.113.8' }))).toBe('accepted');
  });

  test('the overall cap stops new numbers only', async () => {
    for (let sent = 0; sent < DAILY_CAP; sent += 1) {
      await send(uniquePhone());
    }
    expect(await outcomeOf(send())).toBe('account.fault.signUpsFull');
    const member = await server.makeMember();
    await send(member.phone);
    expect(server.sms.sent.slice(DAILY_CAP)).toMatchObject([{ to: member.phone }]);
  });

  test('a gateway failure is told, and costs no wait', async () => {
    jest.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('down'));
    expect(await outcomeOf(send())).toBe('account.fault.smsFailed');
    expect(await outcomeOf(signIn())).toBe('accepted');
  });

  test('a gateway failure gives back no guess made meanwhile', async () => {
    jest
      .spyOn(server.sms, 'send')
      .mockImplementationOnce(({ text }) => verify(otherThan(text.slice(0, 6))));
    expect(await outcomeOf(send())).toBe('account.fault.smsFailed');
    expect(await server.list('signInCodes')).toMatchObject([
      { triesLeft: 4, sentThatDay: 1 },
    ]);
  });
});

server.testGuards('sendCode', {
  role: 'guest',
  valid: { phone: '0912345678', language: 'en' },
  malformed: [{ phone: '+1 912 345 6789', language: 'vi' }],
});
server.testGuards('verifyCode', {
  role: 'guest',
  valid: { phone: '0912345678', code: '123456', attemptId: uniqueId() },
});
