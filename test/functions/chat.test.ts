import { listingBy, messageFrom } from '../support/market';
import { setUpServer } from '../support/server';

const server = setUpServer();
const LISTING = { listingId: 'l' };

let buyer, seller, threadId;
beforeEach(async () => {
  [buyer, seller] = [await server.makeMember(), await server.makeMember()];
  await server.write('listings/l', listingBy(seller, {}, new Date(server.clock.now())));
  ({ id: threadId } = await server.call('openThread', LISTING, buyer));
});

const thread = () => server.read(`threads/${threadId}`);
const send = (turn, from = buyer, to = seller) =>
  server.write(
    `threads/${threadId}/messages/m${turn}`,
    messageFrom(from, to, new Date(server.clock.now() + turn * 1000), `tin ${turn}`),
  );
const fire = event => server.fire('messageWritten', event);
const markRead = turn =>
  server.call('markThreadRead', { threadId, messageId: `m${turn}` }, seller);

server.testGuards('openThread', { valid: LISTING, malformed: [{ listingId: 'l/a/b' }] });
server.testGuards('markThreadRead', { valid: { threadId: 't', messageId: 'm' } });

test('there is one thread for a listing and buyer, in no inbox and with no uid in its id', async () => {
  const other = await server.makeMember();
  const opened = await Promise.all(
    [buyer, other, other].map(who => server.call('openThread', LISTING, who)),
  );
  expect(opened.map(({ id }) => id)).toEqual([threadId, opened[1].id, opened[1].id]);
  expect(await server.list('threads')).toMatchObject([
    { memberIds: [] },
    { memberIds: [] },
  ]);
  expect(threadId).toMatch(/^[0-9a-f]{32}$/);
  expect(await server.list('notices')).toEqual([]);
});

test('no thread opens with oneself, across a block or on a listing that is off sale', async () => {
  const other = await server.makeMember();
  const codeFor = async who => (await server.refusal('openThread', LISTING, who)).code;
  await server.write(`blocks/${seller.id}_${other.id}`, { userId: seller.id });
  expect([await codeFor(seller), await codeFor(other)]).toEqual([
    'permission-denied',
    'permission-denied',
  ]);
  await server.write('listings/l', { hidden: true });
  expect(await codeFor(await server.makeMember())).toBe('failed-precondition');
  expect(await server.list('threads')).toHaveLength(1);
});

test('repeated and disordered triggers leave the last message, the counts and one notice', async () => {
  const events = [];
  for (let turn = 1; turn <= 12; turn += 1) {
    events.unshift(await (turn % 4 ? send(turn) : send(turn, seller, buyer)));
  }
  await Promise.all(events.slice(0, 4).map(fire));
  for (const event of events) {
    await fire(event);
  }
  expect(await thread()).toMatchObject({
    memberIds: [buyer.id, seller.id],
    lastText: 'tin 12',
    lastFrom: 'seller',
    sellerUnread: 9,
    buyerUnread: 3,
  });
  expect(await server.list('notices')).toHaveLength(2);
  expect(await server.read(`users/${seller.id}`)).toMatchObject({ unreadNotices: 1 });
});

test('reading counts up to the message seen, whatever races it or comes late', async () => {
  const [, , third] = [await send(1), await send(2), await send(3)];
  await Promise.all([markRead(2), fire(third), markRead(1), fire(third)]);
  await markRead(1);
  expect(await thread()).toMatchObject({ sellerUnread: 1, unreadIds: [seller.id] });
  await markRead(3);
  await fire(third);
  expect(await thread()).toMatchObject({ sellerUnread: 0, unreadIds: [] });
});

test('a stranger can’t mark a thread read', async () => {
  await fire(await send(1));
  const editor = await server.makeMember({ roles: ['farmer', 'editor'] });
  expect(
    await server.refusal('markThreadRead', { threadId, messageId: 'm1' }, editor),
  ).toEqual({ code: 'not-found' });
  expect(await thread()).toMatchObject({ sellerUnread: 1 });
});

test('a late trigger brings no former member back, and the last to leave takes the thread', async () => {
  const event = await send(1);
  const path = `threads/${threadId}`;
  const leave = async fields =>
    server.fire('threadWritten', await server.write(path, fields));
  await leave({ buyerId: null, buyerName: null, memberIds: [seller.id] });
  await server.write(`${path}/messages/m1`, { fromId: null });
  await fire(event);
  expect(await thread()).toMatchObject({ lastFrom: 'buyer', sellerUnread: 1 });
  expect(JSON.stringify([await thread(), await server.list('notices')])).not.toContain(
    buyer.id,
  );

  await leave({ sellerId: null, memberIds: [] });
  expect([await thread(), await server.list(`${path}/messages`)]).toEqual([null, []]);
});
