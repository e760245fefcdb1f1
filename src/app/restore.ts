import { indexStored } from '@/api';
import { restoreViewer } from '@/features/session';
import { i18n } from '@/i18n';

import type { KeyValueStore } from '@/device';

const LANGUAGE_KEY = 'language';

async function restoreLanguage(storage: KeyValueStore): Promise<void> {
  const saved = await storage.getItem(LANGUAGE_KEY);
  if (saved) {
    await i18n.changeLanguage(saved);
  }
  i18n.on('languageChanged', language => storage.setItem(LANGUAGE_KEY, language));
}

/** All that the first screen waits for. It comes from the phone, never the network. */
export async function restore(storage: KeyValueStore): Promise<void> {
  await Promise.allSettled([restoreLanguage(storage), restoreViewer(), indexStored()]);
}
