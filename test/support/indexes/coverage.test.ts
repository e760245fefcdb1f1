import { isCovered, withoutImpliedId } from './coverage';

const up = fieldPath => ({ fieldPath, order: 'ASCENDING' });
const down = fieldPath => ({ fieldPath, order: 'DESCENDING' });
const topics = (...fields) => ({
  collectionGroup: 'topics',
  queryScope: 'COLLECTION',
  fields,
});
const allTopics = (...fields) => ({
  ...topics(...fields),
  queryScope: 'COLLECTION_GROUP',
});
const entries = (...fields) => ({
  ...topics(...fields),
  collectionGroup: 'searchEntries',
});

const file = {
  indexes: [topics(up('crop'), down('createdAt'))],
  fieldOverrides: [
    {
      collectionGroup: 'topics',
      fieldPath: 'authorId',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
    { collectionGroup: 'topics', fieldPath: 'quote', indexes: [] },
    { collectionGroup: 'searchEntries', fieldPath: 'filters', indexes: [] },
  ],
};

test.each([
  ['a plain listing', topics(up('__name__')), true],
  ['ids downward', topics(down('__name__')), false],
  ['one field', topics(down('createdAt'), down('__name__')), true],
  ['a declared pair', topics(up('crop'), down('createdAt'), down('__name__')), true],
  ['that pair the other way', topics(up('crop'), up('createdAt'), up('__name__')), false],
  ['that pair across the group', allTopics(up('crop'), down('createdAt')), false],
  ['one field across the group', allTopics(up('crop'), up('__name__')), false],
  ['an overridden field across the group', allTopics(up('authorId')), true],
  ['a default that an override replaced', topics(up('authorId')), false],
  ['a field of an exempt map', topics(up('quote.text')), false],
  ['equalities that merge', entries(up('collection'), up('terms.lua')), true],
  ['one of them exempt', entries(up('filters.crop'), up('terms.lua')), false],
  ['equalities with an order', entries(up('terms.lua'), down('collection')), false],
])('%s', (_name, needed, covered) => {
  expect(isCovered(withoutImpliedId(needed), file)).toBe(covered);
});
