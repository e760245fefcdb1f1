import { itemId } from './ids';
import { CATALOGUE, spellingsOf } from './items';
import { markedWords, withoutMarks } from './spelling';

import type { ItemRef } from './types';

type ItemIndex = {
  /** The items that a name may mean: none if it is new, several if it is ambiguous. */
  find(name: string): ItemRef[];
  add(ref: ItemRef): void;
};

type Spelling = { ref: ItemRef; words: string[] };

const keyOf = (words: string[]): string => withoutMarks(words.join(' '));

/** Finds the catalogue's items and the `added` ones by any of their names. */
export function indexItems(added: ItemRef[]): ItemIndex {
  const spellings = new Map<string, Spelling[]>();
  const known = new Set<string>();

  function add({ category, item }: ItemRef): void {
    const id = itemId(item);
    if (known.has(id)) {
      return;
    }
    known.add(id);
    const ref = { category, item };
    for (const words of spellingsOf(item).map(markedWords)) {
      const key = keyOf(words);
      spellings.set(key, [...(spellings.get(key) ?? []), { ref, words }]);
    }
  }

  function find(name: string): ItemRef[] {
    const typed = markedWords(name);
    // A word may be typed with no marks, but other marks make it another word.
    const fitting = (spellings.get(keyOf(typed)) ?? []).filter(({ words }) =>
      words.every((word, at) => [word, withoutMarks(word)].includes(typed[at])),
    );
    const exact = fitting.filter(({ words }) => words.join() === typed.join());
    return [...new Set((exact.length > 0 ? exact : fitting).map(({ ref }) => ref))];
  }

  [...CATALOGUE, ...added].forEach(add);
  return { find, add };
}
