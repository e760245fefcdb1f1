import { current } from '@reduxjs/toolkit';

import { connection } from '../connection';
import { changeStored, folderOf, loadStored } from '../storage/stored';
import { currentViewer } from '../viewer';

import { copyKey, saveCopy, savedAddresses } from './copies';
import { fetchCopy, markChanged } from './fetchCopy';
import { readApi } from './readApi';
import { rowTimes } from './rowTimes';

import type { Address, Copy } from './copies';
import type { ListSource, Source } from './sources';
import type { Page, Row } from '../firestore/query';

type Named = Pick<Source<unknown, unknown>, 'name' | 'scope'>;

function addressOf({ name, scope }: Named, args: unknown): Address {
  return { name, folder: folderOf(scope, currentViewer().uid), args };
}

/** After a write: open screens read these sources again, and the rest when next opened. */
export function refreshSources(...sources: Named[]): void {
  sources.forEach(({ name }) => markChanged(name));
  const tags = sources.map(({ name }) => ({ type: 'source' as const, id: name }));
  connection().store.dispatch(readApi.util.invalidateTags(tags));
}

/** Reads outside a screen, and saves the copy as a screen would. */
export async function loadSource<Args, Value>(
  source: Source<Args, Value>,
  args: NoInfer<Args>,
): Promise<Value> {
  return (await fetchCopy(addressOf(source, args), null, false)).value as Value;
}

/** What the phone holds, however old, with no request. Undefined if it holds nothing. */
export async function savedValue<Args, Value>(
  source: Source<Args, Value>,
  args: NoInfer<Args>,
): Promise<Value | undefined> {
  return (await loadStored<Copy<Value>>(copyKey(addressOf(source, args))))?.value;
}

/** Hands over a value already in hand, such as the answer to a write. */
export function putValue<Args, Value>(
  source: Source<Args, Value>,
  args: NoInfer<Args>,
  value: NoInfer<Value>,
  savedAt = Date.now(),
): Promise<void> {
  const address = addressOf(source, args);
  const copy = { value, savedAt };
  connection().store.dispatch(readApi.util.updateQueryData('read', address, () => copy));
  return saveCopy(address, copy);
}

/** Hands a list's row to its detail screen, as old as it is, unless that has a later copy. */
export async function putRow<R extends Row>(
  source: Source<string, R | null>,
  row: R,
): Promise<void> {
  const readAt = rowTimes.get(row) ?? Date.now();
  const saved = await loadStored<Copy>(copyKey(addressOf(source, row.id)));
  if (!saved || saved.savedAt < readAt) {
    await putValue(source, row.id, row, readAt);
  }
}

/** Shows the user's own change at once, on screen and in the saved copy. */
export function patchValue<Args, Value>(
  source: Source<Args, Value>,
  args: NoInfer<Args>,
  change: (value: Value) => Value,
): Promise<void> {
  const address = addressOf(source, args);
  const patch = (copy: Copy): Copy => ({ ...copy, value: change(copy.value as Value) });
  markChanged(source.name);
  connection().store.dispatch(
    readApi.util.updateQueryData('read', address, copy => patch(current(copy))),
  );
  return changeStored<Copy>(copyKey(address), copy => copy && patch(copy));
}

/** The same for one row, under every filter of a list. Answer null to take the row out. */
export async function patchRow<Args, R extends Row>(
  source: ListSource<Args, R>,
  id: string,
  change: (row: R) => R | null,
): Promise<void> {
  const { store } = connection();
  const patch = (copy: Copy<Page<Row>>): Copy<Page<Row>> => {
    if (!copy.value.rows.some(row => row.id === id)) {
      return copy;
    }
    const rows = copy.value.rows.flatMap(row =>
      row.id === id ? (change(row as R) ?? []) : row,
    );
    return { ...copy, value: { ...copy.value, rows } };
  };
  markChanged(source.name);
  for (const address of readApi.util.selectCachedArgsForQuery(store.getState(), 'list')) {
    if (address.name === source.name) {
      store.dispatch(
        readApi.util.updateQueryData('list', address, data => {
          data.pages = current(data).pages.map(patch);
        }),
      );
    }
  }
  const saved = await savedAddresses(addressOf(source, null));
  await Promise.all(
    saved.map(address =>
      changeStored<Copy<Page<Row>>>(copyKey(address), copy => copy && patch(copy)),
    ),
  );
}
