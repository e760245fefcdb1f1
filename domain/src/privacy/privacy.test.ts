import { DELETION_GRACE_MS, isPastCancelling, joinExport, purgeDay } from '.';

test.each([
  ['2027-01-08T00:30:00+07:00', '2027-01-15'],
  ['2027-01-08T02:00:00+07:00', '2027-01-15'],
  ['2027-01-08T02:00:01+07:00', '2027-01-16'],
  ['2027-01-08T23:59:00+07:00', '2027-01-16'],
])('a request at %s is purged on %s', (time, day) => {
  expect(purgeDay(Date.parse(time))).toBe(day);
});

test('a request can be cancelled until seven days are over', () => {
  const account = { deletionRequestedAt: 0 };
  expect(isPastCancelling(account, DELETION_GRACE_MS - 1)).toBe(false);
  expect(isPastCancelling(account, DELETION_GRACE_MS)).toBe(true);
  expect(isPastCancelling({ deletionRequestedAt: null }, Date.now())).toBe(false);
});

test('the export groups records by kind and holds each once', () => {
  const record = (kind, id) => ({
    kind,
    path: `${kind}/${id}`,
    fields: { text: 'Lúa "OM18"' },
  });
  const records = [record('topics', 'a'), record('mixes', 'a'), record('topics', 'a')];
  expect(JSON.parse(joinExport(records, 0))).toEqual({
    exportedAt: '1970-01-01T00:00:00.000Z',
    data: {
      topics: [{ _path: 'topics/a', text: 'Lúa "OM18"' }],
      mixes: [{ _path: 'mixes/a', text: 'Lúa "OM18"' }],
    },
  });
});
