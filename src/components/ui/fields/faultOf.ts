import type { FieldError } from 'react-hook-form';

/** An error inside a list or an object has no message of its own, and must still show. */
export function faultOf(error: FieldError | undefined): string | undefined {
  return error && (error.message ?? '');
}
