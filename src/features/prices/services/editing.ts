import { call, callWrite, refreshSources } from '@/api';

import { boardSource, everyRowSource, historySource } from './sources';

import type {
  Concern,
  DeletePrice,
  PriceRecord,
  PriceReview,
  PublishPrices,
  ReviewPrices,
} from '@duocmua/domain/prices';

const BASE_DEADLINE_MS = 20_000;
const MS_A_RECORD = 40;

// A long table takes minutes to go up a weak link.
function patienceFor(records: PriceRecord[]): { deadlineMs: number } {
  return { deadlineMs: BASE_DEADLINE_MS + records.length * MS_A_RECORD };
}

// Also after a failure, since a write whose answer was lost has still landed.
function refreshPrices(): void {
  refreshSources(boardSource, historySource, everyRowSource);
}

export function reviewPrices(records: PriceRecord[]): Promise<PriceReview> {
  return call<ReviewPrices>('reviewPrices', { records }, patienceFor(records));
}

/** Answers what is still to be confirmed; with nothing, the records are published. */
export async function publishPrices(
  records: PriceRecord[],
  confirmed: Concern[],
): Promise<Concern[]> {
  const { unconfirmed } = await callWrite<PublishPrices>(
    'publishPrices',
    { records, confirmed: confirmed.map(({ id }) => id) },
    patienceFor(records),
  ).finally(refreshPrices);
  return unconfirmed;
}

export function deletePrice(record: DeletePrice['input']): Promise<null> {
  return callWrite<DeletePrice>('deletePrice', record).finally(refreshPrices);
}
