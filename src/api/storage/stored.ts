import { useCallback, useSyncExternalStore } from 'react';

import { connection } from '../connection';

/** `personal` values are kept for each user apart; `public` ones for the whole phone. */
export type Scope = 'personal' | 'public';

// Mirrors what has been read or written, so that a screen seen before draws in one frame.
const memory = new Map<string, unknown>();
const listeners = new Map<string, Set<() => void>>();
let lastWrite: Promise<unknown> = Promise.resolve();
let keysAtStart: Set<string> | undefined;

export const loadCount = { begun: 0, ended: 0 };

export function folderOf(scope: Scope, uid: string | null): string {
  if (scope === 'public') {
    return 'public';
  }
  return uid ? `user/${uid}` : 'guest';
}

/** From now on, a value that was never saved is known to be missing with no wait. */
export async function indexStored(): Promise<void> {
  keysAtStart = new Set(await connection().device.storage.getAllKeys());
}

/** Undefined if the phone's store has yet to be asked. */
function known<T>(key: string): T | null | undefined {
  return !memory.has(key) && keysAtStart?.has(key) === false
    ? null
    : (memory.get(key) as T);
}

function remember(key: string, value: unknown): void {
  memory.set(key, value);
  listeners.get(key)?.forEach(listener => listener());
}

// The phone's store doesn't promise to keep overlapping writes in order.
function inOrder(write: () => Promise<void>): Promise<void> {
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => undefined);
  return done;
}

export async function loadStored<T>(key: string): Promise<T | null> {
  if (known(key) === undefined) {
    const { storage } = connection().device;
    loadCount.begun += 1;
    const text = await storage.getItem(key).finally(() => (loadCount.ended += 1));
    // A write made while this read was under way is newer.
    if (!memory.has(key)) {
      remember(key, JSON.parse(text ?? 'null'));
    }
  }
  return known<T>(key) ?? null;
}

export function saveStored(key: string, value: unknown): Promise<void> {
  remember(key, value);
  return inOrder(() => connection().device.storage.setItem(key, JSON.stringify(value)));
}

/** Reads and writes in one step, so that overlapping changes all take effect. */
export async function changeStored<T>(
  key: string,
  change: (value: T | null) => T | null,
): Promise<void> {
  if (known(key) === undefined) {
    await loadStored(key);
  }
  const before = known<T>(key) ?? null;
  const after = change(before);
  if (after !== before) {
    await saveStored(key, after);
  }
}

export function removeStored(keys: string[]): Promise<void> {
  keys.forEach(key => remember(key, null));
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
      const own = (key && listeners.get(key)) || new Set();
      if (key) {
        listeners.set(key, own.add(listener));
        loadStored(key);
      }
      return () => own.delete(listener);
    },
    [key],
  );
  return useSyncExternalStore(subscribe, () => (key ? known<T>(key) : null));
}
