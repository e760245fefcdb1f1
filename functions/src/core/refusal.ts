import { HttpsError } from 'firebase-functions/https';

import type { FunctionsErrorCode } from 'firebase-functions/https';

/** The error to throw at a caller. The app shows `fault`, or its own words for the code. */
export function refusal(code: FunctionsErrorCode, fault?: string): HttpsError {
  return new HttpsError(code, fault ?? code, fault ? { fault } : undefined);
}

/** For `.catch`: answers null for an SDK error with this code, and throws any other on. */
export function nullOn(code: string | number): (error: { code?: unknown }) => null {
  return error => {
    if (error.code !== code) {
      throw error;
    }
    return null;
  };
}
