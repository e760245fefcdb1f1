import { DAY_MS, HOUR_MS } from '@duocmua/domain/dates';

import { listingBy } from '../support/market';
import { testPhoto } from '../support/photo';
import { setUpServer } from '../support/server';

const server = setUpServer();
const PRODUCE = { market: 'produce', province: null, cursor: null };

let seller;
beforeEach(async () => {
  seller = await server.makeMember();
});

const change = async (id, fields) =>
  server.fire('listingWritten', await server.write(`listings/${id}`, fields));
const post = (id, daysAgo, fields = {}) =>
  change(id, listingBy(seller, fields, new Date(server.clock.now() - daysAgo * DAY_MS)));
const idsOf = async answer => (await answer).rows.map(({ id }) => id);
const listed = (filter = {}) =>
  idsOf(server.call('listListings', { ...PRODUCE, ...filter }, seller));
const found = (text, filters = {}) =>
  idsOf(
    server.call(
      'searchPosts',
      { collection: 'listings', text, filters, cursor: null },
      seller,
    ),
  );
const renew = id => server.call('renewListing', { id }, seller);
const refusalToRenew = (id, caller = seller) =>
  server.refusal('renewListing', { id }, caller);

server.testGuards('listListings', {
  valid: PRODUCE,
  malformed: [
    { ...PRODUCE, province: '99' },
    { ...PRODUCE, cursor: '1:1:a/b' },
  ],
});
server.testGuards('listMyListings', { valid: { cursor: null } });
server.testGuards('renewListing', { valid: { id: 'l' }, malformed: [{ id: 'a/b/c' }] });

test('a market lists what is on sale, and a seller sees all of their own', async () => {
  await post('near', 1);
  await post('far', 2, { province: '66' });
  await post('seed', 3, { market: 'supplies' });
  await post('sold', 4, { status: 'sold' });
  await post('hidden', 5, { hidden: true });
  expect(await listed()).toEqual(['near', 'far']);
  expect(await listed({ province: '66' })).toEqual(['far']);
  const own = caller =>
    idsOf(server.call('listMyListings', { cursor: null, sellerId: seller.id }, caller));
  expect(await own(seller)).toEqual(['near', 'far', 'seed', 'sold', 'hidden']);
  expect(await own(await server.makeMember())).toEqual([]);
});

test('pages are small, and lose no listing of one instant', async () => {
  const long = listingBy(
    seller,
    { description: 'ệ'.repeat(3000) },
    new Date(server.clock.now()),
  );
  await Promise.all(
    Array.from({ length: 25 }, (_none, at) => server.write(`listings/l${at}`, long)),
  );
  const first = await server.call('listListings', PRODUCE, seller);
  expect(Buffer.byteLength(JSON.stringify(first))).toBeLessThan(6000);
  expect(
    new Set([...(await idsOf(first)), ...(await listed({ cursor: first.next }))]).size,
  ).toBe(25);
});

test('search ignores marks and order, knows regional names and takes filters', async () => {
  await post('rice', 1);
  await post('bean', 2, { title: 'Đậu đỏ Đắk Lắk', province: '66' });
  await post('chili', 3, { title: 'Giống ớt', market: 'supplies' });
  await post('maize', 4, { title: 'Ngô hạt khô' });
  const queries = ['OM18 lua', 'dau do', 'giong ot', 'bắp'];
  expect(await Promise.all(queries.map(text => found(text)))).toEqual([
    ['rice'],
    ['bean'],
    ['chili'],
    ['maize'],
  ]);
  expect(await found('giong ot', { market: 'produce' })).toEqual([]);
  expect(await found('tuan sau', { market: null, province: '66' })).toEqual(['bean']);
});

test('expiry holds before the job has run, and renewing brings a listing back', async () => {
  await post('l', 59.9);
  expect([await listed(), await found('lua')]).toEqual([['l'], ['l']]);
  server.clock.advance(0.1 * DAY_MS);
  expect([await listed(), await found('lua')]).toEqual([[], []]);

  await server.runJob('expireListings');
  const before = (await server.db.doc('listings/l').get()).data();
  expect(before.status).toBe('removed');
  await renew('l');
  const after = (await server.db.doc('listings/l').get()).data();
  await server.fire('listingWritten', { path: 'listings/l', before, after });
  expect([await listed(), await found('lua')]).toEqual([['l'], ['l']]);
});

test('the three-day notice goes once a period', async () => {
  await post('l', 56.5);
  await post('sold', 58, { status: 'sold' });
  await post('hidden', 58, { hidden: true });
  const noticesAfter = async days => {
    server.clock.advance(days * DAY_MS);
    await server.runJob('expireListings');
    return (await server.list('notices')).map(
      ({ kind, target }) => `${kind} ${target.id}`,
    );
  };
  expect(await noticesAfter(0)).toEqual([]);
  expect(await noticesAfter(1)).toEqual(['listingExpiring l']);
  expect(await noticesAfter(1)).toHaveLength(1);
  await renew('l');
  expect(await noticesAfter(56)).toHaveLength(1);
  expect(await noticesAfter(2)).toHaveLength(2);
});

test('renewing may be retried, but lifts a listing once a week, even by way of sold', async () => {
  await post('l', 8);
  const renewed = await renew('l');
  server.clock.advance(20_000);
  expect(await renew('l')).toEqual(renewed);
  server.clock.advance(HOUR_MS);
  expect((await refusalToRenew('l')).fault).toContain('market.fault.tooSoon');
  await change('l', { status: 'sold' });
  await renew('l');
  expect(await server.read('listings/l')).toMatchObject(renewed);
});

test('renewing refuses a reported listing, a removed one and someone else’s', async () => {
  await post('hidden', 61, { hidden: true, status: 'removed' });
  await post('l', 30);
  expect((await refusalToRenew('hidden')).fault).toContain('market.fault.hidden');
  expect(await refusalToRenew('removed')).toEqual({ code: 'not-found' });
  const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  expect(await refusalToRenew('l', editor)).toEqual({ code: 'permission-denied' });
  expect(await listed()).toEqual(['l']);
});

test('a photo goes when an edit drops it, and the rest with the listing', async () => {
  const base64 = (await testPhoto()).toString('base64');
  const put = async id => (await server.call('putPhoto', { id, base64 }, seller)).url;
  const photoUrls = [await put('a'.repeat(20)), await put('b'.repeat(20))];
  await post('l', 1, { photoUrls });
  await change('l', { photoUrls: photoUrls.slice(1) });
  expect(server.bucket.files.size).toBe(2);
  await change('l', null);
  expect(server.bucket.files.size).toBe(0);
  expect(await found('lua')).toEqual([]);
});
