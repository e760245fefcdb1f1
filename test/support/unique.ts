import { randomBytes, randomInt } from 'node:crypto';

export function uniqueId(): string {
  return randomBytes(10).toString('hex');
}

/** The text with one more word that nothing else in the shared database holds. */
export function unique(text: string): string {
  return `${text} x${uniqueId().slice(0, 7)}`;
}

/** A Vietnamese mobile number in international form. */
export function uniquePhone(): string {
  return `+843${randomInt(20_000_000, 100_000_000)}`;
}
