/** Capitals and digits without 0, O, 1, I and L, which people misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A referral or batch code as typed, in any case and with any spaces or dashes. */
export function cleanCode(typed: string): string {
  return typed.replace(/[\s.-]/g, '').toUpperCase();
}
