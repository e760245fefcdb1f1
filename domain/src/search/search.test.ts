import { closestFirst, indexTerms, queryTerms, SEARCH_LIMITS, searchTextField } from '.';

const finds = (typed, text) =>
  queryTerms(typed).every(term => indexTerms([text]).includes(term));

test.each([
  ['dau do', 'Đậu đỏ Đắk Lắk'],
  ['giong ot', 'Giống ớt'],
  ['Bệnh'.normalize('NFD'), 'bệnh đạo ôn'],
  ['bệnh', 'Bệnh đạo ôn'.normalize('NFD')],
  ['lua om18', 'Lúa OM 18'],
  ['18 OM  lúa', 'lua om18'],
  ['ca ph', 'Cà phê nhân xô'],
  ['npk 16 16 8', 'NPK 16-16-8'],
  ['bắp', 'Ngô nếp'],
  ['ngo', 'ban bap giong'],
  ['dau phong', 'Bán lạc, xin liên lạc'],
  ['khoai mi', 'Sắn lát'],
  ['cafe', 'Cà phê'],
  ['chlorantraniliprolexyz', 'chlorantraniliprolexyz'],
])('%s finds %s', (typed, text) => {
  expect(finds(typed, text)).toBe(true);
});

test.each([
  ['ua', 'Lúa'],
  ['lua om18', 'Lúa OM 5451'],
  ['ngo', 'Bắp cải Đà Lạt'],
  ['ngo', 'dau bap dau bap'],
  ['dau phong', 'Xin liên lạc'],
  ['khoai mi', 'san xuat lua'],
  ['bap', 'Rau ngò'],
  ['khom', 'Dừa xiêm'],
])('%s does not find %s', (typed, text) => {
  expect(finds(typed, text)).toBe(false);
});

test('the longest and most varied post keeps every whole word within the limit', () => {
  const letters = n => n.toString(26).replace(/\d/g, digit => 'qrstuvwxyz'[digit]);
  const words = Array.from({ length: 640 }, (_, n) => `${letters(n + 26)}abcde`);
  const terms = indexTerms([words.join(' ')]);
  expect(terms).toHaveLength(SEARCH_LIMITS.entryTerms);
  expect(terms).toEqual(expect.arrayContaining(words));
});

test('a query past the limit is refused with the limit', () => {
  expect(searchTextField.safeParse('a b c d e f g h i j j').success).toBe(true);
  expect(searchTextField.safeParse('a b c d e f g h i j k').error?.issues).toMatchObject([
    { message: 'search.tooLong {"max":10}' },
  ]);
});

test.each([
  ['dừa', ['Dưa hấu', 'Dứa mật', 'Dừa xiêm'], ['Dừa xiêm', 'Dưa hấu', 'Dứa mật']],
  ['hoà', ['Hoa cúc', 'Xoài Hòa Lộc'], ['Xoài Hòa Lộc', 'Hoa cúc']],
  ['lua', ['Luân canh', 'Lúa thơm', 'lua nep'], ['Lúa thơm', 'lua nep', 'Luân canh']],
])('%s ranks its closest matches first', (typed, titles, ranked) => {
  expect(closestFirst(titles, typed, title => [title])).toEqual(ranked);
});
