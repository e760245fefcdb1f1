import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { TRACE_LIMITS } from '@duocmua/domain/trace';

import { documentsOf } from '../../functions/src/trace';
import { setUpServer } from '../support/server';
import { eventOn, traceWith } from '../support/trace';

const server = setUpServer();
const PATH = '/t/ABCDE23456';

const store = trace =>
  Promise.all(
    Object.entries(documentsOf(trace, 'uid', [])).map(([path, data]) =>
      server.write(path, data),
    ),
  );

/** Every text and list at its limit. */
function fullest(filler) {
  const text = ({ max }) => ''.padEnd(max, filler);
  const texts = (...fields) =>
    Object.fromEntries(fields.map(field => [field, text(TRACE_LIMITS[field])]));
  const event = eventOn('2027-01-01', 'spraying', {
    ...texts('note', 'pesticide'),
    intervalDays: 365,
  });
  const batch = {
    ...texts('product', 'area', 'address', 'areaCode', 'officialCode'),
    certifications: Array(TRACE_LIMITS.certifications).fill(
      text(TRACE_LIMITS.certification),
    ),
    photoUrl: `${`${server.services.settings.photoBaseUrl}/a/`.padEnd(496, 'a')}.jpg`,
  };
  return traceWith(Array(TRACE_LIMITS.events).fill(event), {
    ...batch,
    producerName: text(ACCOUNT_LIMITS.displayName),
    corrections: Array.from({ length: TRACE_LIMITS.corrections }, (_, n) =>
      n % 2
        ? { eventId: `e${n}`, correctedAt: n, was: event }
        : { eventId: null, correctedAt: n, was: batch },
    ),
  });
}

test.each(['"', 'ệ', '<script>x</script>'])(
  'a record full of %s stays text, whole and under 30 KB a page',
  async filler => {
    await store(fullest(filler));
    const pages = [];
    do {
      pages.push((await server.page(`${PATH}?page=${pages.length + 1}`)).body);
    } while (pages.at(-1).includes('Trang sau'));
    pages.push((await server.page(`${PATH}/labels`)).body);

    expect(Math.max(...pages.map(page => Buffer.byteLength(page)))).toBeLessThan(30_000);
    expect(pages.join('')).not.toContain('<script');
    expect(pages.join('').match(/<li /g)).toHaveLength(
      TRACE_LIMITS.events + TRACE_LIMITS.corrections,
    );
  },
);

test('the fullest record opens in two reads', async () => {
  await store(fullest('a'));
  const reads = jest.spyOn(server.db, 'getAll');
  await server.page(PATH);
  expect(reads.mock.calls.flat().map(({ path }) => path)).toEqual([
    'events/ABCDE23456',
    'batches/b1',
  ]);
  reads.mockRestore();
});

test("a page calls a missing interval unknown, and shows no photo that isn't ours", async () => {
  await store(
    traceWith([eventOn('2026-10-01', 'spraying')], {
      photoUrl: 'https://other.example/a/0.jpg',
    }),
  );
  const { body } = await server.page('/t/abcde%2023456?lang=en&page=9');
  expect(body).toMatch(/interval unknown.*Spraying · 01\/10\/2026/s);
  expect(body).not.toMatch(/past the pre-harvest|other\.example/);
});

test.each([
  [PATH, 'No batch has this code'],
  [`${PATH}/labels`, 'No batch has this code'],
  ['/t/ABCDE', 'This link is broken'],
  ['/t/a%2Fb', 'This link is broken'],
])('%s answers "%s"', async (path, title) => {
  expect(await server.page(`${path}?lang=en`)).toMatchObject({
    status: 404,
    body: expect.stringContaining(title),
  });
});
