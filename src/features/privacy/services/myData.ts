import { dayOf } from '@duocmua/domain/dates';
import { joinExport } from '@duocmua/domain/privacy';

import { callWrite, currentMember, FailureError } from '@/api';
import { patchAccount } from '@/features/session';

import type { SharedFile } from '@/device';
import type {
  CancelDeletion,
  ExportCursor,
  ExportMyData,
  ExportPart,
  HeldRecord,
  RequestDeletion,
} from '@duocmua/domain/privacy';

const PART_DEADLINE_MS = 60_000;

export async function fetchExport(
  onProgress: (records: number) => void,
): Promise<SharedFile> {
  const { id } = currentMember();
  const records: HeldRecord[] = [];
  let cursor: ExportCursor | null = null;
  do {
    const part: ExportPart = await callWrite<ExportMyData>('exportMyData', cursor, {
      deadlineMs: PART_DEADLINE_MS,
    });
    // The file must not reach whoever signed in next.
    if (currentMember().id !== id) {
      throw new FailureError('signedOut');
    }
    onProgress(records.push(...part.records));
    cursor = part.next;
  } while (cursor);
  const now = Date.now();
  return {
    name: `duoc-mua-${dayOf(now)}.json`,
    mimeType: 'application/json',
    content: joinExport(records, now),
    encoding: 'utf8',
  };
}

export async function requestDeletion(appleCode: string | null): Promise<void> {
  const { id } = currentMember();
  const { requestedAt } = await callWrite<RequestDeletion>('requestDeletion', {
    appleCode,
  });
  patchAccount(id, { deletionRequestedAt: requestedAt });
}

export async function cancelDeletion(): Promise<void> {
  const { id } = currentMember();
  await callWrite<CancelDeletion>('cancelDeletion', null);
  patchAccount(id, { deletionRequestedAt: null });
}
