import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';

import { changeStored, loadStored, removeStored, saveStored } from '../storage/stored';

import { sourceNamed } from './sources';

/** Which source is read, for whom and with what. */
export type Address = { name: string; folder: string; args: unknown };

export type Copy<T = unknown> = { value: T; savedAt: number };

const DEFAULT_KEEP = 20;

const shelfKey = ({ folder, name }: Omit<Address, 'args'>): string =>
  `${folder}/copies/${name}`;

export function copyKey(address: Address): string {
  return defaultSerializeQueryArgs({
    endpointName: shelfKey(address),
    queryArgs: address.args,
    endpointDefinition: undefined as never,
  });
}

export async function savedAddresses(shelf: Omit<Address, 'args'>): Promise<Address[]> {
  const saved = (await loadStored<unknown[]>(shelfKey(shelf))) ?? [];
  return saved.map(args => ({ ...shelf, args }));
}

/** Each source has its own shelf, so browsing the forum never pushes an article out. */
export async function saveCopy(address: Address, copy: Copy): Promise<void> {
  const source = sourceNamed(address.name);
  const keyFor = (args: unknown): string => copyKey({ ...address, args });
  const key = copyKey(address);
  await saveStored(key, copy);
  const pinned = new Set((await source.pinned?.())?.map(keyFor));
  let evicted: unknown[] = [];
  await changeStored<unknown[]>(shelfKey(address), shelf => {
    const all = [address.args, ...(shelf ?? []).filter(args => keyFor(args) !== key)];
    evicted = all
      .filter(args => !pinned.has(keyFor(args)))
      .slice(source.keep ?? DEFAULT_KEEP);
    return all.filter(args => !evicted.includes(args));
  });
  if (evicted.length > 0) {
    await removeStored(evicted.map(keyFor));
  }
}
