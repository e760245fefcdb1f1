import { foldedWords, markedWords } from './words';

/** Each line is what different regions call one thing. */
const NAMES = [
  ['ngô', 'bắp'],
  ['lúa', 'thóc'],
  ['sắn', 'khoai mì', 'củ mì'],
  ['lạc', 'đậu phộng', 'đậu phụng'],
  ['vừng', 'mè'],
  ['đậu tương', 'đỗ tương', 'đậu nành'],
  ['đậu xanh', 'đỗ xanh'],
  ['đậu đen', 'đỗ đen'],
  ['dứa', 'khóm', 'trái thơm'],
  ['dưa chuột', 'dưa leo'],
  ['mướp đắng', 'khổ qua'],
  ['bí đỏ', 'bí rợ'],
  ['chanh leo', 'chanh dây'],
  ['na', 'mãng cầu ta'],
  ['hồng xiêm', 'sapôchê', 'sa pô chê'],
  ['rau mùi', 'ngò rí'],
  ['chè', 'trà'],
  ['cà phê', 'cafe', 'càphê'],
  ['lợn', 'heo'],
  ['urê', 'urea', 'u rê'],
];

/** Phrases that hold a one-word name and mean something else: cabbage, okra, "get in touch". */
const LOOKALIKES = [
  'bắp cải',
  'cải bắp',
  'bắp chuối',
  'đậu bắp',
  'bí ngô',
  'sắn dây',
  'liên lạc',
  'lạc hậu',
  'lạc quan',
  'lạc bộ',
  'cá mè',
  'khóm lúa',
  'trà lúa',
  'trà vinh',
];

/** Without marks these are mostly other words: `san xuat`, `dua hau`, `vung trong`. */
const NEED_MARKS = [
  'sắn',
  'vừng',
  'mè',
  'dứa',
  'chè',
  'trà',
  'lợn',
  'đậu đen',
  'đỗ đen',
  'bí đỏ',
  'bí rợ',
];

const lineOf = (words: string[]): string => ` ${words.join('  ')} `;

function spellings(phrase: string): string[] {
  const marked = lineOf(markedWords(phrase));
  return NEED_MARKS.includes(phrase) ? [marked] : [marked, lineOf(foldedWords(phrase))];
}

/** Every regional name of the things that a text mentions. */
export function synonymsIn(text: string): string[] {
  const line = lineOf(markedWords(text));
  const plainLine = LOOKALIKES.flatMap(spellings).reduce(
    (rest, phrase) => rest.split(phrase).join('|'),
    line,
  );
  const isMentioned = (name: string): boolean =>
    spellings(name).some(each => (name.includes(' ') ? line : plainLine).includes(each));
  return NAMES.filter(names => names.some(isMentioned)).flat();
}
