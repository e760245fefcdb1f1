import { cleanCode, CODE_ALPHABET } from '../codes';
import { accepted, refused } from '../faults';

import type { Parsed } from '../faults';

export const BATCH_CODE_LENGTH = 10;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${BATCH_CODE_LENGTH}}$`);
const APP_LINK = 'duocmua://t/';

export function isBatchCode(text: string): boolean {
  return CODE.test(text);
}

/** In two halves, which are easier to read out and to type. */
export function formatBatchCode(code: string): string {
  return `${code.slice(0, BATCH_CODE_LENGTH / 2)} ${code.slice(BATCH_CODE_LENGTH / 2)}`;
}

/** What a batch's QR code holds. */
export function traceAddress(publicBaseUrl: string, code: string): string {
  return `${publicBaseUrl}/t/${code}`;
}

export function labelsAddress(publicBaseUrl: string, code: string): string {
  return `${traceAddress(publicBaseUrl, code)}/labels`;
}

function bare(address: string): string {
  return address.toLowerCase().replace(/^[("'<“]?(https?:\/\/)?/, '');
}

/** The code in one of our own addresses, which may stand inside a message. */
export function codeInAddress(text: string, publicBaseUrl: string): Parsed<string> {
  const starts = [bare(traceAddress(publicBaseUrl, '')), APP_LINK];
  const codes = new Set(
    text
      .split(/\s+/)
      .map(bare)
      .flatMap(word =>
        starts
          .filter(start => word.startsWith(start))
          .map(start => cleanCode(word.slice(start.length).split(/[^\w-]/)[0])),
      ),
  );
  const [code] = codes;
  if (codes.size === 0) {
    return refused('trace.fault.notOurs');
  }
  if (codes.size > 1) {
    return refused('trace.fault.severalLinks');
  }
  return isBatchCode(code) ? accepted(code) : refused('trace.fault.brokenLink');
}

/** A code as people type it, or an address as they paste it. */
export function parseBatchCode(typed: string, publicBaseUrl: string): Parsed<string> {
  if (typed.includes('/')) {
    return codeInAddress(typed, publicBaseUrl);
  }
  const code = cleanCode(typed.normalize('NFC'));
  const stray = [...code].find(letter => !CODE_ALPHABET.includes(letter));
  if (stray) {
    return refused('trace.fault.strayLetter', { letter: stray });
  }
  return isBatchCode(code)
    ? accepted(code)
    : refused('trace.fault.codeLength', { length: BATCH_CODE_LENGTH });
}
