import { en } from './wordsEn';
import { vi } from './wordsVi';

import type { Language } from '../text';

export type TraceWords = typeof vi;

/** The wording of a record, which the app and the public page share. */
export const TRACE_WORDS: Record<Language, TraceWords> = { vi, en };
