import { currentViewer, useViewer } from '../viewer';

import { changeStored, folderOf, loadStored, removeStored, useStored } from './stored';

import type { Scope } from './stored';

/** Something that lives on the phone alone, such as a choice or a queue. Never evicted. */
export type LocalValue<T> = { name: string; scope: Scope; initial: T };

function keyOf({ name, scope }: LocalValue<unknown>, uid: string | null): string {
  return `${folderOf(scope, uid)}/values/${name}`;
}

/** Work that outlasts an await passes the `uid` it began with, in case the user changes. */
export async function loadLocal<T>(
  value: LocalValue<T>,
  uid = currentViewer().uid,
): Promise<T> {
  return (await loadStored<T>(keyOf(value, uid))) ?? value.initial;
}

export function changeLocal<T>(
  value: LocalValue<T>,
  change: (current: T) => T,
  uid = currentViewer().uid,
): Promise<void> {
  return changeStored<T>(keyOf(value, uid), current => change(current ?? value.initial));
}

export function clearLocal(
  value: LocalValue<unknown>,
  uid = currentViewer().uid,
): Promise<void> {
  return removeStored([keyOf(value, uid)]);
}

/** Undefined for the moment that the phone's store takes to answer. */
export function useLocal<T>(value: LocalValue<T>): T | undefined {
  const stored = useStored<T>(useViewer(({ uid }) => keyOf(value, uid)));
  return stored === null ? value.initial : stored;
}
