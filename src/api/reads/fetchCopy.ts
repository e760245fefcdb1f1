import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { FailureError } from '../failure';
import { savedContentDrawn } from '../storage/drawn';
import { folderOf, loadStored } from '../storage/stored';
import { currentViewer } from '../viewer';

import { copyKey, saveCopy } from './copies';
import { sourceNamed } from './sources';

import type { Address, Copy } from './copies';

const lastChange = new Map<string, { at: number }>();

/** Notes that the user changed what a source reads, which outdates whatever it read before. */
export function markChanged(name: string): void {
  lastChange.set(name, { at: Date.now() });
}

export function isFresh(name: string, savedAt: number, atLeastMs = 0): boolean {
  const age = Date.now() - savedAt;
  const limit = Math.max(sourceNamed(name).freshForMs ?? 0, atLeastMs);
  return age >= 0 && age < limit && savedAt >= (lastChange.get(name)?.at ?? 0);
}

async function fetchLatest(
  { name, args }: Address,
  cursor: string | null,
): Promise<unknown> {
  const change = lastChange.get(name);
  const value = await sourceNamed(name).fetch(args, cursor);
  // An answer that set out before the user's own change would undo it on screen.
  return change === lastChange.get(name) ? value : sourceNamed(name).fetch(args, cursor);
}

/** Gets a value or a page from the server, and saves it unless it is a later page. */
export async function fetchCopy(
  address: Address,
  cursor: string | null,
  isForced: boolean,
): Promise<Copy> {
  const saved = cursor ? null : await loadStored<Copy>(copyKey(address));
  if (saved && !isForced) {
    if (isFresh(address.name, saved.savedAt)) {
      return saved;
    }
    await savedContentDrawn();
  }
  const value = await fetchLatest(address, cursor);
  if (folderOf(sourceNamed(address.name).scope, currentViewer().uid) !== address.folder) {
    throw new FailureError('signedOut');
  }
  // Unchanged rows keep their identity, so a refresh draws only what is new.
  const copy = {
    value: copyWithStructuralSharing(saved?.value, value),
    savedAt: Date.now(),
  };
  if (!cursor) {
    // A full phone can't keep a copy, and should still show what arrived.
    saveCopy(address, copy).catch(() => undefined);
  }
  return copy;
}
