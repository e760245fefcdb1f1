import { DELETION_GRACE_MS } from '@duocmua/domain/privacy';

import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';
import { eventOn, RICE } from '../support/trace';
import { uniqueId } from '../support/unique';

const server = setUpServer();
const SOWING = eventOn('2026-10-01', 'sowing');
const write = more => ({ batchId: 'b1', writeId: uniqueId(), ...more });
const batch = changes => write({ fields: { ...RICE, ...changes } });
const event = (changes, eventId = 'e1') =>
  write({ eventId, fields: { ...SOWING, ...changes } });
const look = (code, member = null) => server.call('getTrace', { code }, member);

beforeEach(() => server.clock.set(Date.parse('2027-01-08T06:30+07:00')));

async function start({ withPhoto = false } = {}) {
  const producer = await server.makeMember({ displayName: 'Út Lành' });
  const call = (name, input) => server.call(name, input, producer);
  const photo =
    withPhoto &&
    (await call('putPhoto', { id: 'p', base64: (await testPhoto()).toString('base64') }));
  const { code, photoUrl } = await call(
    'saveBatch',
    batch({ photoUrl: photo.url ?? null }),
  );
  return { producer, call, code, photoUrl };
}

server.testGuards('getTrace', { valid: { code: 'ABCDE23456' }, role: 'guest' });
server.testGuards('saveBatch', {
  valid: batch(),
  malformed: [
    batch({ product: ' ' }),
    batch({ area: 'x'.repeat(121) }),
    batch({ harvestDate: '2027-02-30' }),
    batch({ certifications: [...'abcdef'] }),
    batch({ certifications: ['x'.repeat(41)] }),
  ],
});
server.testGuards('saveEvent', {
  valid: event(),
  malformed: [
    event({ type: 'selling' }),
    event({ note: 'x'.repeat(301) }),
    event({ intervalDays: -1 }),
    event({ intervalDays: 1.5 }),
  ],
});
server.testGuards('removeEvent', { valid: write({ eventId: 'e1' }) });
server.testGuards('deleteBatch', { valid: { batchId: 'b1' } });

test('a guest opens a batch by its code, and learns no uid', async () => {
  const { producer, call, code } = await start();
  await call('saveEvent', event({ enteredAt: 1 }));
  const found = await look(code.toLowerCase());
  expect(found).toMatchObject({
    isMine: false,
    trace: {
      ...RICE,
      producerName: 'Út Lành',
      events: [{ ...SOWING, enteredAt: server.clock.now() }],
    },
  });
  expect(JSON.stringify([found, await server.page(`/t/${code}`)])).not.toContain(
    producer.id,
  );
  expect((await look(code, producer)).isMine).toBe(true);
  expect(await look('ABCDE23456')).toEqual({ status: 'unknown' });
});

test('only its producer changes a batch', async () => {
  const { call, code } = await start();
  await call('saveEvent', event());
  const before = await look(code);
  const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  for (const name of ['saveBatch', 'saveEvent', 'removeEvent', 'deleteBatch']) {
    const input = name === 'saveBatch' ? batch({ product: 'Nếp' }) : event({ note: 'x' });
    expect(await server.refusal(name, input, editor)).toEqual({
      code: 'permission-denied',
    });
  }
  expect(await look(code)).toEqual(before);
});

test('repeats make one batch, event and correction, and a late one undoes nothing', async () => {
  const producer = await server.makeMember();
  const writes = [
    ['saveBatch', batch()],
    ['saveEvent', event()],
    ['saveBatch', batch({ product: 'Nếp' })],
    ['saveEvent', event({ note: 'Sạ hàng' })],
    ['removeEvent', write({ eventId: 'e1' })],
  ];
  for (const [name, input] of writes) {
    await Promise.all([1, 2].map(() => server.call(name, input, producer)));
    await server.call(name, { ...input, writeId: uniqueId() }, producer);
  }
  for (const [name, input] of writes.reverse()) {
    await server.call(name, input, producer);
  }
  const logs = await server.list('events');
  expect(logs).toHaveLength(1);
  expect((await look(logs[0].id)).trace).toMatchObject({
    product: 'Nếp',
    events: [{ note: 'Sạ hàng', removedAt: server.clock.now() }],
    corrections: [{ was: { product: 'Gạo ST25' } }, { was: { note: '' } }],
  });
}, 60_000);

test('events sent together are both kept, and one from the future is refused', async () => {
  const { producer, call, code } = await start();
  await Promise.all(
    ['a', 'b'].map(id => call('saveEvent', event({ date: '2027-01-08' }, id))),
  );
  expect(
    await server.refusal('saveEvent', event({ date: '2027-01-09' }), producer),
  ).toEqual({
    code: 'failed-precondition',
    fault: 'trace.fault.futureEvent',
  });
  expect((await look(code)).trace.eventCount).toBe(2);
});

test('a deleted batch answers "withdrawn", keeps nothing and stays deleted', async () => {
  const { producer, call, code } = await start({ withPhoto: true });
  await call('saveEvent', event());
  const before = await server.read('batches/b1');
  await server.fire('batchWritten', { path: 'batches/b1', before, after: before });
  expect(server.bucket.files.size).toBe(2);

  await call('deleteBatch', { batchId: 'b1' });
  await call('deleteBatch', { batchId: 'b1' });
  const after = await server.read('batches/b1');
  await server.fire('batchWritten', { path: 'batches/b1', before, after });
  const withdrawnAt = server.clock.now();
  expect(await server.list('batches')).toEqual([{ id: 'b1', withdrawnAt }]);
  expect(await server.list('events')).toEqual([{ id: code, withdrawnAt }]);
  expect(server.bucket.files.size).toBe(0);
  expect(await look(code)).toEqual({ status: 'withdrawn' });
  expect(await server.page(`/t/${code}?lang=en`)).toMatchObject({
    status: 410,
    body: expect.stringContaining('withdrawn'),
  });
  expect((await server.refusal('saveBatch', batch(), producer)).fault).toBe(
    'trace.fault.withdrawn',
  );
});

test("a purged producer's pages lose every name, address and photo that they had", async () => {
  const { producer, call, code, photoUrl } = await start({ withPhoto: true });
  await server.fire(
    'accountWritten',
    await server.write(`users/${producer.id}`, { displayName: 'Bảy Thà' }),
  );
  await call('saveBatch', batch({ address: '34 Kênh Xáng', photoUrl }));
  const renamed = (await server.page(`/t/${code}`)).body;
  expect(renamed).toMatch(/<img.*Bảy Thà.*Kênh Xáng/s);
  expect(renamed).not.toMatch(/Út Lành|Thới Thuận/);

  await call('requestDeletion', { appleCode: null });
  server.clock.advance(DELETION_GRACE_MS);
  await server.runJob('purgeAccounts');
  const pages = await Promise.all(
    ['', '/labels'].map(part => server.page(`/t/${code}${part}?lang=en`)),
  );
  pages.forEach(({ body }) => expect(body).toContain('Former member'));
  expect(
    JSON.stringify([pages, await server.list('batches'), await server.list('events')]),
  ).not.toMatch(new RegExp(`Út Lành|Bảy Thà|Thới Thuận|Kênh Xáng|\\.jpg|${producer.id}`));
});
