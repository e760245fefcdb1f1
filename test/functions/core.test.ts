import { createHash } from 'node:crypto';

import { HOUR_MS } from '@duocmua/domain/dates';
import { textField } from '@duocmua/domain/validation';

import { callable, deleteAll, html, recount } from '../../functions/src/core';
import { setUpServer } from '../support/server';

jest.mock('firebase-functions/logger');

const echo = (name, spec) =>
  callable({
    name,
    access: 'member',
    input: textField({ min: 2, max: 9 }),
    handle: async text => text,
    ...spec,
  });

const server = setUpServer({}, [
  {
    callables: [
      echo('forMembers'),
      echo('forExperts', { access: 'expert' }),
      echo('forTheBanned', { evenIfRestricted: true }),
      echo('limited', { access: 'guest', limit: { max: 20, per: 'hour' } }),
    ],
    pages: [
      {
        path: '/sample/:word',
        render: async ({ params }) => ({
          title: params.word,
          body: html`<p>${params.word}</p>`,
        }),
      },
      { path: '/failing', render: () => Promise.reject(new Error('inner detail')) },
    ],
  },
]);

describe('a callable', () => {
  test("hands on parsed input, and refuses bad input with the field's fault", async () => {
    const member = await server.makeMember();
    expect(await server.call('forMembers', ' lúa ', member)).toBe('lúa');
    expect(await server.refusal('forMembers', 'l', member)).toEqual({
      code: 'invalid-argument',
      fault: 'validation.tooShort {"min":2}',
    });
    expect(await server.refusal('forMembers', 7, member)).toEqual({
      code: 'invalid-argument',
    });
  });

  test('goes by the roles in the record, not the token', async () => {
    const roles = ['farmer', 'expert'];
    const [granted, revoked] = [
      await server.makeMember({ roles }),
      await server.makeMember(),
    ];
    expect(
      await server.call('forExperts', 'ok', { id: granted.id, roles: ['farmer'] }),
    ).toBe('ok');
    expect(await server.refusal('forExperts', 'ok', { id: revoked.id, roles })).toEqual({
      code: 'permission-denied',
    });
  });

  test('for members refuses someone who has not finished Profile setup', async () => {
    const newcomer = await server.makeMember({ termsAcceptedAt: null });
    expect(await server.refusal('forMembers', 'ok', newcomer)).toEqual({
      code: 'permission-denied',
    });
  });

  test('refuses a banned account, unless it is meant to stay open', async () => {
    const banned = await server.makeMember({ banned: true });
    expect((await server.refusal('forMembers', 'ok', banned)).fault).toBe(
      'failure.banned',
    );
    expect(await server.call('forTheBanned', 'ok', banned)).toBe('ok');
  });

  test('tells a paused account until when', async () => {
    server.clock.set('2027-01-08T09:30+07:00');
    const paused = await server.makeMember({ pausedUntil: server.clock.now() + HOUR_MS });
    expect((await server.refusal('forMembers', 'ok', paused)).fault).toBe(
      'failure.paused {"until":"10:30 08/01/2027"}',
    );
    server.clock.advance(HOUR_MS);
    expect(await server.call('forMembers', 'ok', paused)).toBe('ok');
  });
});

describe('a rate limit', () => {
  const burst = async (length, caller) => {
    const calls = await Promise.allSettled(
      Array.from({ length }, () => server.call('limited', 'ok', caller)),
    );
    return calls.filter(({ status }) => status === 'fulfilled').length;
  };

  test('admits twenty calls at once, refuses the next, and spares other callers', async () => {
    server.clock.set('2027-01-08T09:30+07:00');
    const member = await server.makeMember();
    expect(await burst(20, member)).toBe(20);
    expect(await server.refusal('limited', 'ok', member)).toEqual({
      code: 'resource-exhausted',
      fault: 'failure.tryAgainAt {"until":"10:00 08/01/2027"}',
    });
    expect(await burst(1, await server.makeMember())).toBe(1);

    server.clock.set('2027-01-08T10:00+07:00');
    expect(await burst(1, member)).toBe(1);
    await server.runJob('sweepRateLimits');
    const counters = await server.list('rateLimits');
    expect(counters).toMatchObject([{ count: 1 }]);
    expect(JSON.stringify(counters)).not.toContain(member.id);
  });

  test("is not beaten by a guest's burst", async () => {
    expect(await burst(50, null)).toBeLessThanOrEqual(20);
  });
});

test('a recount follows the documents, and revives no deleted parent', async () => {
  const samples = server.db.collection('samples');
  const [kept, deleted] = ['kept', 'deleted'].map(id =>
    server.db.doc(`sampleParents/${id}`),
  );
  const batch = server.db.batch().set(kept, {});
  for (let made = 0; made < 400; made += 1) {
    batch.set(samples.doc(), {});
  }
  await batch.commit();
  await Promise.all(
    [deleted, ...Array(20).fill(kept)].map(parent => recount(parent, 'total', samples)),
  );
  expect(await server.list('sampleParents')).toEqual([{ id: 'kept', total: 400 }]);
  await deleteAll(samples);
  await recount(kept, 'total', samples);
  expect(await server.list('sampleParents')).toEqual([{ id: 'kept', total: 0 }]);
});

describe('a public page', () => {
  test('keeps text as text, under a policy that admits its own styles alone', async () => {
    const { status, headers, body } = await server.page('/sample/%3Cscript%3E');
    expect(status).toBe(200);
    expect(body).toContain('<p>&lt;script&gt;</p>');
    expect(body).not.toContain('<script');
    const hash = createHash('sha256')
      .update(/<style>(.*)<\/style>/s.exec(body)[1])
      .digest('base64');
    expect(headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  });

  test.each([
    ['/nowhere', 404, 'Không tìm thấy trang này'],
    ['/nowhere?lang=en', 404, 'This page could not be found'],
    ['/failing', 500, 'Chưa mở được trang này'],
    ['/SAMPLE/100%/', 200, '<p>100%</p>'],
  ])('at %s answers %d', async (path, status, text) => {
    expect(await server.page(path)).toMatchObject({
      status,
      body: expect.stringContaining(text),
    });
  });

  test('takes no POST', async () => {
    expect((await server.page('/sample/a', { method: 'POST' })).status).toBe(405);
  });
});
