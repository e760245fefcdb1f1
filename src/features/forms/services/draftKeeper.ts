import { changeLocal, clearLocal, currentViewer, loadLocal, newId } from '@/api';

import { isSame } from './rebased';

import type { DraftPhoto, LocalValue } from '@/api';

export type Draft<Values> = {
  /** Becomes the document's id, so the form lands once however often it is sent. */
  id: string;
  values: Values;
  /** What the form held before anything was typed. */
  base: Values;
  /** The photos already uploaded, by id. */
  uploads: Record<string, DraftPhoto>;
  /** A write went out, and may have landed though no answer came. */
  wasSent: boolean;
};

function newDraft<Values>(values: Values): Draft<Values> {
  return { id: newId(), values, base: values, uploads: {}, wasSent: false };
}

/** Where a form's draft is kept, for a screen that leads back to it. */
export function storedDraft<Values>(name: string): LocalValue<Draft<Values> | null> {
  return { name: `drafts/${name}`, scope: 'personal', initial: null };
}

export type DraftKeeper<Values> = {
  get(): Draft<Values>;
  save(changes: Partial<Draft<Values>>): Promise<void>;
  /** Forgets the draft. Whatever is typed next starts another, with a new id. */
  clear(): Promise<void>;
  restore(): Promise<Values | null>;
  /** The record that the form edits has changed. */
  setBase(base: Values): void;
  saveSoon(values: Values): void;
  flush(): void;
};

const SAVE_AFTER_MS = 300;

export function createKeeper<Values>(name: string, opening: Values): DraftKeeper<Values> {
  const stored = storedDraft<Values>(name);
  // Fixed now: the last save can come after a sign-out.
  const { uid } = currentViewer();
  let defaults = opening;
  let draft = newDraft(defaults);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function save(changes: Partial<Draft<Values>>): Promise<void> {
    cancelTimer();
    const next = (draft = { ...draft, ...changes });
    const isBlank =
      !next.wasSent &&
      Object.keys(next.uploads).length === 0 &&
      isSame(next.values, defaults);
    return isBlank ? clearLocal(stored, uid) : changeLocal(stored, () => next, uid);
  }

  return {
    get: () => draft,
    save,
    clear() {
      cancelTimer();
      draft = newDraft(defaults);
      return clearLocal(stored, uid);
    },
    async restore() {
      const saved = await loadLocal(stored, uid);
      draft = saved ?? draft;
      // A field added since the draft was saved takes its default.
      return saved && { ...defaults, ...saved.values };
    },
    setBase(base) {
      defaults = base;
      draft = { ...draft, base };
    },
    saveSoon(values) {
      draft = { ...draft, values };
      timer ??= setTimeout(() => save({}), SAVE_AFTER_MS);
    },
    flush: () => timer && save({}),
  };
}
