import { SEARCH_LIMITS } from './limits';
import { synonymsIn } from './synonyms';
import { foldedWords } from './words';

/** The terms that a post must all have in order to match what was typed. */
export function queryTerms(text: string): string[] {
  return [
    ...new Set(foldedWords(text).map(word => word.slice(0, SEARCH_LIMITS.wordLength))),
  ];
}

/** Every start of every word. Whole words come first, so the limit never drops one. */
export function indexTerms(texts: string[]): string[] {
  const words = queryTerms([...texts, ...texts.flatMap(synonymsIn)].join(' '));
  const starts = words.flatMap(word =>
    Array.from(word, (_letter, index) => word.slice(0, index + 1)),
  );
  return [...new Set([...words, ...starts])].slice(0, SEARCH_LIMITS.entryTerms);
}
