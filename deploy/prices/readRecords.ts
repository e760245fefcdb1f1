import { readFileSync, statSync } from 'node:fs';

import { dayOf } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { PRICE_LIMITS } from '@duocmua/domain/prices';
import { readPriceTable } from '@duocmua/domain/priceTables';

import { faultLine } from './messages';

import type { ItemRef, PriceRecord } from '@duocmua/domain/prices';

const MOST_BYTES_A_CHARACTER = 3;

function readText(file: string): string {
  if (statSync(file).size > PRICE_LIMITS.tableLength * MOST_BYTES_A_CHARACTER) {
    throw new Error(fault('prices.fault.tooManyRows', { max: PRICE_LIMITS.tableRows }));
  }
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${file} is not UTF-8 text. Save the sheet as "CSV UTF-8".`);
  }
}

/** A file's records. It throws with a line for each fault. */
export function readRecords(file: string, published?: ItemRef[]): PriceRecord[] {
  const { records, faults } = readPriceTable(
    readText(file),
    dayOf(Date.now()),
    published,
  );
  if (faults.length > 0) {
    throw new Error(faults.map(faultLine).join('\n'));
  }
  return records;
}
