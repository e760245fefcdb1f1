import { daysBetween } from '@duocmua/domain/dates';
import { readFault } from '@duocmua/domain/faults';
import { REGION_CODES } from '@duocmua/domain/places';
import { changeOf, seriesIdOf } from '@duocmua/domain/prices';

import { createRandom } from '../../dev/seed/random';
import { publishRecords } from '../../functions/src/prices';
import { daysAgo, priceRecord } from '../support/prices';
import { setUpServer } from '../support/server';

const server = setUpServer();
const UREA = 'mekong_fertilizer_urea_kg';

let editor;
beforeEach(async () => {
  editor = await server.makeMember({ roles: ['farmer', 'editor'] });
});

const review = records => server.call('reviewPrices', { records }, editor);
const send = (records, concerns = []) =>
  server.call(
    'publishPrices',
    { records, confirmed: concerns.map(({ id }) => id) },
    editor,
  );
const publish = async (...records) => send(records, (await review(records)).concerns);
const remove = (age, seriesId = UREA) =>
  server.call('deletePrice', { seriesId, recordedOn: daysAgo(age) }, editor);
const ureaRow = async () =>
  (await server.read('priceBoards/mekong_fertilizer')).rows[UREA];
const kindsOf = concerns => concerns.map(({ kind }) => kind).sort();
const manyItems = (length, regionOf = at => REGION_CODES[at % 5]) =>
  Array.from({ length }, (_, at) =>
    priceRecord(0, 1000 + at, { item: `Phân số ${at}`, regionCode: regionOf(at) }),
  );

/** Works out every board and history afresh from the records. */
async function expectAllToAgree() {
  const [records, boards, histories] = await Promise.all(
    ['prices', 'priceBoards', 'priceHistories'].map(server.list),
  );
  const brief = point => point && [point.recordedOn, point.price];
  const expected = { rows: {}, points: {} };
  for (const id of new Set(records.map(seriesIdOf))) {
    const own = records.filter(({ seriesId }) => seriesId === id);
    const last = own.at(-1);
    const first = own.findIndex(
      ({ recordedOn }) => daysBetween(recordedOn, last.recordedOn) < 90,
    );
    expected.rows[id] = [brief(last), brief(own.at(-2) ?? null)];
    expected.points[id] = own.slice(Math.max(first - 1, 0)).map(brief);
  }
  const rows = boards.flatMap(board => Object.values(board.rows));
  expect({
    rows: Object.fromEntries(
      rows.map(row => [row.id, [brief(row), brief(row.previous)]]),
    ),
    points: Object.fromEntries(
      histories.map(({ id, points }) => [id, points.map(brief)]),
    ),
  }).toEqual(expected);
}

describe('guards', () => {
  const spoilt = [
    { price: 10.5 },
    { price: 0 },
    { low: 9_000, high: 9_500 },
    { low: 9_000 },
    { unit: 'a/b' },
    { item: '../x' },
    { regionCode: 'south' },
    { category: 'produce' },
    { recordedOn: daysAgo(-2) },
    { recordedOn: '2026-02-30' },
    { source: ' ' },
  ].map(fields => [priceRecord(0, 10_500, fields)]);
  const tables = [
    ...spoilt,
    [],
    [priceRecord(0, 10_000), priceRecord(0, 10_100, { item: 'Urê' })],
    manyItems(5001),
  ];
  const valid = { records: [priceRecord(0, 10_500)] };

  server.testGuards('reviewPrices', { role: 'editor', valid });
  server.testGuards('publishPrices', {
    role: 'editor',
    valid: { ...valid, confirmed: [] },
    malformed: tables.map(records => ({ records, confirmed: [] })),
  });
  server.testGuards('deletePrice', {
    role: 'editor',
    valid: { seriesId: UREA, recordedOn: daysAgo(0) },
    malformed: [{ seriesId: 'a/b/c', recordedOn: daysAgo(0) }],
  });
});

test('backdating, correcting and deleting each leave the change right', async () => {
  await publish(priceRecord(0, 10_500));
  expect(changeOf(await ureaRow())).toBeNull();
  await publish(priceRecord(5, 10_000, { item: 'Urê' }));
  expect(changeOf(await ureaRow()).amount).toBe(500);
  await publish(priceRecord(2, 10_800));
  expect(changeOf(await ureaRow()).amount).toBe(-300);
  await publish(priceRecord(2, 10_400));
  expect(changeOf(await ureaRow()).amount).toBe(100);
  await remove(0);
  expect(await ureaRow()).toMatchObject({ price: 10_400, previous: { price: 10_000 } });

  await Promise.all([remove(2), remove(5), remove(5)]);
  expect(await ureaRow()).toBeUndefined();
  expect(await server.list('prices')).toEqual([]);
  await expectAllToAgree();
});

test('any run of publishing and deleting, however far back, leaves everything in agreement', async () => {
  const random = createRandom('prices');
  const age = () => random.pick([0, 1, 50, 89, 90, 91, 140, 179, 180, 300, 500]);
  const expected = new Map();
  for (let turn = 0; turn < 30; turn++) {
    if (random.next() < 0.5) {
      const gone = age();
      expected.delete(daysAgo(gone));
      await remove(gone);
    } else {
      const records = [...new Set([age(), age()])].map(days =>
        priceRecord(days, random.between(5_000, 15_000)),
      );
      records.forEach(({ recordedOn, price }) => expected.set(recordedOn, price));
      await publish(...records);
    }
    await expectAllToAgree();
  }
  const stored = await server.list('prices');
  expect(new Map(stored.map(({ recordedOn, price }) => [recordedOn, price]))).toEqual(
    expected,
  );
});

test('a record older than the history is still compared with its own neighbours', async () => {
  await publish(...[400, 300, 200, 0].map(age => priceRecord(age, 10_000)));
  expect(await review([priceRecord(300, 10_000)])).toEqual({ changes: 0, concerns: [] });
  expect((await review([priceRecord(300, 20_000)])).concerns).toMatchObject([
    { kind: 'replaces', other: { recordedOn: daysAgo(300) } },
    { kind: 'jump', other: { recordedOn: daysAgo(400) } },
  ]);
});

test('nothing is published until every concern is confirmed', async () => {
  await publish(priceRecord(1, 10_000));
  const records = [
    priceRecord(1, 10_100),
    priceRecord(0, 20_000),
    priceRecord(0, 4_000, { item: 'Phân trùn quế' }),
  ];
  const { concerns } = await review(records);
  expect(kindsOf(concerns)).toEqual(['jump', 'newItem', 'replaces']);

  expect(await send(records, concerns.slice(1))).toEqual({ unconfirmed: [concerns[0]] });
  expect(await server.list('prices')).toMatchObject([{ price: 10_000 }]);
  expect(await send(records, concerns)).toEqual({ unconfirmed: [] });
  expect(await review([priceRecord(0, 4_000, { item: 'phan trun que' })])).toEqual({
    changes: 0,
    concerns: [],
  });
});

test('a retry after a lost answer writes nothing, and never undoes a later correction', async () => {
  await publish(priceRecord(0, 10_000));
  const records = [priceRecord(0, 10_500)];
  const { concerns } = await review(records);
  await send(records, concerns);
  const landed = await server.list('priceHistories');
  expect(await send(records, concerns)).toEqual({ unconfirmed: [] });
  expect(await server.list('priceHistories')).toEqual(landed);

  await publish(priceRecord(0, 10_700));
  expect(kindsOf((await send(records, concerns)).unconfirmed)).toEqual(['replaces']);
  expect((await ureaRow()).price).toBe(10_700);
});

test('editors who publish at once lose none of each other’s records', async () => {
  const tables = [0, 1, 2, 3, 4, 5].map(age => [
    priceRecord(age, 10_000 + age),
    priceRecord(age, 20_000, { item: 'dap', unit: `bag${age + 1}` }),
  ]);
  await Promise.all(tables.map(records => send(records)));
  expect(await server.list('prices')).toHaveLength(12);
  await expectAllToAgree();
});

test('of two prices sent at once for one day, the later must be confirmed', async () => {
  const answers = await Promise.all(
    [10_000, 10_500].map(price => send([priceRecord(0, price)])),
  );
  const [held, ...others] = answers.flatMap(({ unconfirmed }) => unconfirmed);
  expect(others).toEqual([]);
  expect(held).toMatchObject({
    kind: 'replaces',
    other: { price: (await ureaRow()).price },
  });
  await expectAllToAgree();
});

test('a publish that dies midway leaves whole series, and the same call finishes it', async () => {
  const records = manyItems(250);
  const { concerns } = await review(records);
  const batch = server.db.batch.bind(server.db);
  const dying = Object.assign(batch(), {
    commit: () => Promise.reject(new Error('killed')),
  });
  jest.spyOn(server.db, 'batch').mockImplementationOnce(batch).mockReturnValueOnce(dying);
  const input = { records, confirmed: concerns.map(({ id }) => id) };

  await expect(publishRecords(server.services, input)).rejects.toThrow('killed');
  expect(await server.list('prices')).toHaveLength(200);
  await expectAllToAgree();

  expect(await send(records, concerns)).toEqual({ unconfirmed: [] });
  expect(await server.list('prices')).toHaveLength(250);
  await expectAllToAgree();
});

test('at 06:30 in Vietnam a price for that day is today’s', async () => {
  server.clock.set(Date.parse('2027-01-07T23:30:00Z'));
  await send([priceRecord(0, 10_500, { recordedOn: '2027-01-08' })]);
  expect((await ureaRow()).recordedOn).toBe('2027-01-08');
});

test('a board is refused more rows than its one document should hold', async () => {
  const records = manyItems(501, () => 'mekong');
  const { fault } = await server.refusal('reviewPrices', { records }, editor);
  expect(readFault(fault).key).toBe('prices.fault.boardFull');
});
