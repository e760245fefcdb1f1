import { accepted, refused } from '../faults';

import type { Parsed } from '../faults';

// Contact lists wrap a copied number in invisible direction marks.
const SPACING = /[\s.()\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g;
// Anchored on nine digits, since 084 is itself a mobile prefix.
const MOBILE = /^(?:(?:\+|00)?84)?0?([35789]\d{8})$/;
const LANDLINE = /^(?:(?:\+|00)?84)?0?2\d{9}$/;
const BEFORE_2018 = /^(?:(?:\+|00)?84)?0?1[2689]\d{8}$/;

/** A Vietnamese mobile number as people type it, in E.164: `+84912345678`. */
export function parsePhone(typed: string): Parsed<string> {
  const digits = typed.replace(SPACING, '');
  const mobile = MOBILE.exec(digits);
  if (mobile) {
    return accepted(`+84${mobile[1]}`);
  }
  if (!digits) {
    return refused('validation.required');
  }
  if (LANDLINE.test(digits)) {
    return refused('account.fault.landline');
  }
  return refused(
    BEFORE_2018.test(digits) ? 'account.fault.oldNumber' : 'account.fault.notAMobile',
  );
}

/** `+84912345678` as people read it: `0912 345 678`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+84(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}
