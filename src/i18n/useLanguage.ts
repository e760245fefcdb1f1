import { useSyncExternalStore } from 'react';

import { i18n } from './i18n';

import type { Language } from '@duocmua/domain/text';

function subscribe(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Every row asks for this, and `useTranslation` copies the whole i18n object as it mounts. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribe, () => i18n.language as Language);
}
