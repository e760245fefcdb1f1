import type { Language } from '../text';

export type Section = { heading: string; paragraphs: string[] };

/** Shown in the app and as a public page, each time with the contact address at its foot. */
export type LegalText = Record<
  Language,
  { title: string; lead: string; sections: Section[] }
>;
