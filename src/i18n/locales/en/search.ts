import type { English } from '../../types';

export const search: English<'search'> = {
  noMatch: 'Nothing found for “{{text}}”',
  advice: 'Try fewer or different words. Tone marks are optional.',
  tooLong: 'That search is too long. Use at most {{max}} words.',
};
