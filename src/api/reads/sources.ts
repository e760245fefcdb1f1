import type { Page } from '../firestore/query';
import type { Scope } from '../storage/stored';

export type Source<Args, Value> = {
  /** Names the saved copies too: give a new name when the value's shape changes. */
  name: string;
  scope: Scope;
  fetch(args: Args, cursor: string | null): Promise<Value>;
  /** How many copies stay on the phone, one for each `args`, the latest first. */
  keep?: number;
  /** Copies that stay beyond `keep`. */
  pinned?(): Promise<Args[]>;
  /** A copy younger than this is used with no request. */
  freshForMs?: number;
};

export type ListSource<Args, R> = Source<Args, Page<R>>;

const sources = new Map<string, Source<unknown, unknown>>();

/** Declares something that screens read: with `useRead`, or `useList` if it gives a `Page`. */
export function defineSource<Args, Value>(
  source: Source<Args, Value>,
): Source<Args, Value> {
  sources.set(source.name, source);
  return source;
}

export function sourceNamed(name: string): Source<unknown, unknown> {
  const source = sources.get(name);
  if (!source) {
    throw new Error(`No source is named ${name}`);
  }
  return source;
}
