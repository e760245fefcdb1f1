import { createHash, createHmac, randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@duocmua/domain/codes';

import type { Settings } from './services';

const HEX_LENGTH = 32;

/** A lasting id that doesn't show its parts. Only for parts that can't be guessed, as a uid. */
export function stableId(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, HEX_LENGTH);
}

/** Hides even a guessable part, such as a phone number. It changes when the key does. */
export function keyedHash({ hashKey }: Settings, ...parts: (string | number)[]): string {
  return createHmac('sha256', hashKey)
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, HEX_LENGTH);
}

export function randomCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
