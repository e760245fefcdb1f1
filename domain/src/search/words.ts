import { foldText } from '../text';

const TONE = /[\u0300\u0301\u0303\u0309\u0323]/g;

/** Words without marks. Letters and digits part, so `OM18` is the same as `OM 18`. */
export function foldedWords(text: string): string[] {
  return foldText(text).match(/[a-z]+|\d+/g) ?? [];
}

/** The same words with their marks. The tone goes last, since `hoà` and `hòa` are one word. */
export function markedWords(text: string): string[] {
  const letters = text.toLowerCase().normalize('NFD').replace(/ð/g, 'đ');
  return (letters.match(/(?:[a-zđ][\u0300-\u036f]*)+|\d+/g) ?? []).map(
    word => word.replace(TONE, '') + (word.match(TONE)?.[0] ?? ''),
  );
}
