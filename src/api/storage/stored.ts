import { useCallback, useSyncExternalStore } from 'react';

import { connection } from '../connection';

/** `personal` values are kept for each user apart; `public` ones for the whole phone. */
export type Scope = 'personal' | 'public';

// Mirrors what has been read or written, so that a screen seen before draws in one frame.
const memory = new Map<string, unknown>();
const listeners = new Set<() => void>();
let lastWrite: Promise<unknown> = Promise.resolve();

export function folderOf(scope: Scope, uid: string | null): string {
  if (scope === 'public') {
    return 'public';
  }
  return uid ? `user/${uid}` : 'guest';
}

// The phone's store doesn't promise to keep overlapping writes in order.
function inOrder(write: () => Promise<void>): Promise<void> {
  listeners.forEach(listener => listener());
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => undefined);
  return done;
}

export async function loadStored<T>(key: string): Promise<T | null> {
  if (!memory.has(key)) {
    const text = await connection().device.storage.getItem(key);
    // A write made while this read was under way is newer.
    if (!memory.has(key)) {
      memory.set(key, JSON.parse(text ?? 'null'));
      listeners.forEach(listener => listener());
    }
  }
  return memory.get(key) as T | null;
}

export function saveStored(key: string, value: unknown): Promise<void> {
  memory.set(key, value);
  return inOrder(() => connection().device.storage.setItem(key, JSON.stringify(value)));
}

/** Reads and writes in one step, so that overlapping changes all take effect. */
export async function changeStored<T>(
  key: string,
  change: (value: T | null) => T | null,
): Promise<void> {
  if (!memory.has(key)) {
    await loadStored(key);
  }
  const before = memory.get(key) as T | null;
  const after = change(before);
  if (after !== before) {
    await saveStored(key, after);
  }
}

export function removeStored(keys: string[]): Promise<void> {
  keys.forEach(key => memory.set(key, null));
  return inOrder(() => connection().device.storage.removeMany(keys));
}

export async function storedKeys(folder: string): Promise<string[]> {
  await lastWrite;
  const keys = await connection().device.storage.getAllKeys();
  return keys.filter(key => key.startsWith(`${folder}/`));
}

/** Undefined until the phone's store has answered, then the value or null. */
export function useStored<T>(key: string | null): T | null | undefined {
  const subscribe = useCallback(
    (listener: () => void) => {
      listeners.add(listener);
      if (key) {
        loadStored(key);
      }
      return () => listeners.delete(listener);
    },
    [key],
  );
  return useSyncExternalStore(subscribe, () =>
    key ? (memory.get(key) as T | null | undefined) : null,
  );
}
