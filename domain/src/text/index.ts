export const LANGUAGES = ['vi', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Translated = Record<Language, string>;

/** The form in which all text is stored and measured. */
export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Lower case without marks, as people type when they search. Never an id: dưa = dừa. */
export function foldText(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      // NFD leaves đ whole, and newspapers print the lookalike ð for it.
      .replace(/[đð]/g, 'd')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Folded letters and digits alone, so that `Bà Rịa - Vũng Tàu` equals `baria vungtau`. */
export function compactText(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** The start of a text on one line, at most `max` units long. */
export function excerpt(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= max) {
    return line;
  }
  // Half an emoji is not valid text, and Firestore would refuse it.
  return `${line
    .slice(0, max - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}
