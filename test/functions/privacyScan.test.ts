import { DELETION_GRACE_MS } from '@duocmua/domain/privacy';
import { foldText } from '@duocmua/domain/text';

import { linkedDocuments } from '../../functions/src/core';
import { FEATURES } from '../../functions/src/features';
import { makeBusyMember } from '../support/privacy/busyMember';
import { exportParts } from '../support/privacy/exportParts';
import { namedCollections } from '../support/privacy/namedCollections';
import { wholeDatabase } from '../support/privacy/wholeDatabase';
import { setUpServer } from '../support/server';

const classify = async () => ({ outcome: 'unsure', reason: 'blurred', ranked: [] });
const server = setUpServer({ classifier: { classify } });
const holdings = FEATURES.flatMap(feature => feature.holdings ?? []);
const declared = holdings.map(({ collection }) => collection);
const undeclared = names => [...new Set(names)].filter(name => !declared.includes(name));

test.each(Object.entries(namedCollections()))(
  'every collection in the %s has a holding',
  (_part, names) => {
    expect(names).toContain('notices');
    expect(undeclared(names)).toEqual([]);
  },
);

/** The paths of a person's documents, for each link of each holding. */
function linksOf({ id }) {
  return Promise.all(
    holdings.flatMap(holding =>
      holding.links.map(async link => ({
        ...link,
        name: `${holding.collection}.${link.user}`,
        paths: (await linkedDocuments(server.db, holding, link, id).get()).docs.map(
          ({ ref }) => ref.path,
        ),
      })),
    ),
  );
}

/** Every document, Auth user and file that holds the person's uid, name, number, code or photos. */
async function tracesOf(member, { documents }) {
  const marks = [
    member.id,
    member.displayName.split(' ').at(-1),
    member.phone.slice(3),
    member.referralCode,
    member.avatarUrl.split('/').at(-2),
  ].map(foldText);
  const everything = [
    ...documents,
    ...(await server.auth.listUsers()).users.map(user => [`auth/${user.uid}`, user]),
    ...Array.from(server.bucket.files.keys(), key => [`bucket/${key}`]),
  ];
  return everything
    .filter(entry => {
      const text = foldText(JSON.stringify(entry));
      return marks.some(mark => text.includes(mark));
    })
    .map(([place]) => place);
}

test('a member with data in every collection gets all of it, then leaves no trace', async () => {
  const database = wholeDatabase(server);
  const member = await makeBusyMember(server, database);
  const links = await linksOf(member);
  const pathsWhere = passes =>
    new Set(links.filter(passes).flatMap(({ paths }) => paths));
  const collections = Array.from(database.documents.keys(), path =>
    path.split('/').at(-2),
  );
  expect(undeclared(collections)).toEqual([]);
  expect(declared.filter(name => !collections.includes(name))).toEqual([]);
  expect(links.filter(({ paths }) => paths.length === 0).map(({ name }) => name)).toEqual(
    [],
  );

  const traces = await tracesOf(member, database);
  const othersFiles = [...server.bucket.files.keys()].filter(
    key => !traces.includes(`bucket/${key}`),
  );
  expect(traces).toEqual(
    expect.arrayContaining([
      ...pathsWhere(() => true),
      `auth/${member.id}`,
      expect.stringMatching(/^bucket/),
    ]),
  );

  const exported = (await exportParts(server, member)).flat().map(({ path }) => path);
  expect(new Set(exported)).toEqual(
    pathsWhere(link => link.exported).add(`signIn/${member.id}`),
  );

  await server.call('requestDeletion', { appleCode: null }, member);
  server.clock.advance(DELETION_GRACE_MS);
  await server.runJob('purgeAccounts');
  await database.settle();

  expect(await tracesOf(member, database)).toEqual([]);
  const posts = [...pathsWhere(({ name }) => name === 'topics.authorId')];
  expect(posts.filter(path => !database.documents.has(path))).toEqual([]);
  expect([...server.bucket.files.keys()]).toEqual(othersFiles);
}, 300_000);
