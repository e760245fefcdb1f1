import { customAlphabet } from 'nanoid';

/** An id for a draft, which becomes its document's. Letters and digits suit paths and links. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
