// The keys that type each mark in Telex.
const MARK_LETTERS: Record<string, string> = {
  '\u0301': 'S',
  '\u0300': 'F',
  '\u0309': 'R',
  '\u0303': 'X',
  '\u0323': 'J',
  '\u0302': 'A',
  '\u0306': 'W',
  '\u031b': 'W',
  đ: 'dD',
  ð: 'dD',
};
const WORD = /[a-zđð\u0300-\u036f]+|\d+|[^\s.,;:()/_'’"“”–—-]/g;

function inAscii(word: string): string {
  return (
    word
      .replace(/[^a-z\d]/g, sign => MARK_LETTERS[sign] ?? `U${sign.charCodeAt(0)}`)
      // The tone goes last, since both `hoà` and `hòa` are in use.
      .replace(/([SFRXJ])(.+)/, '$2$1')
  );
}

/** A name's words in ASCII, with each mark as a capital, so that dưa and dừa stay apart. */
export function markedWords(name: string): string[] {
  return (name.toLowerCase().normalize('NFD').match(WORD) ?? []).map(inAscii);
}

export function withoutMarks(marked: string): string {
  return marked.replace(/[SFRXJAWD]/g, '');
}
