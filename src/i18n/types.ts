import type { vi } from './locales/vi';
import type { ParseKeys } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof vi };
  }
}

export type TextKey = ParseKeys;

type Singular<Key> = Key extends `${infer Stem}_other` ? `${Stem}_one` : never;

// Vietnamese has one plural form, so English adds a `_one` beside each `_other`.
type Counterpart<Texts> = {
  [Key in keyof Texts as Key | Singular<Key>]: Texts[Key] extends string
    ? string
    : Counterpart<Texts[Key]>;
};

/** The shape that an English text file must have, taken from its Vietnamese one. */
export type English<Name extends keyof typeof vi> = Counterpart<(typeof vi)[Name]>;
