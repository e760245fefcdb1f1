import { PESTS } from '@duocmua/domain/pests';

import { searchPests } from './searchPests';

const ids = pests => pests.map(({ crop, label }) => `${crop}/${label}`);

test.each([
  ['dao on', 'rice/blast'],
  ['ĐẠO ÔN'.normalize('NFD'), 'rice/blast'],
  ['bệnh đạo ôn trên cây lúa', 'rice/blast'],
  ['ray na', 'rice/brown-planthopper'],
  ['rỉ sắt cafe', 'coffee/rust'],
])('"%s" finds %s by name', (text, id) => {
  expect(ids(searchPests(text, null, 'vi').byName)).toEqual([id]);
});

test('finds by symptom within one crop', () => {
  const { byName, bySymptom } = searchPests('orange powder', 'coffee', 'en');
  expect([byName, ids(bySymptom)]).toEqual([[], ['coffee/rust']]);
});

test('lists everything for no text, and nothing for nonsense', () => {
  expect(searchPests(' ', null, 'vi')).toEqual({ byName: PESTS, bySymptom: [] });
  expect(searchPests('zzz', null, 'vi')).toEqual({ byName: [], bySymptom: [] });
});
