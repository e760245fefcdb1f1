import { LANGUAGES } from '@duocmua/domain/text';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { vi } from './locales/vi';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { vi: { translation: vi }, en: { translation: en } },
  lng: 'vi',
  fallbackLng: 'vi',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // Texts go into React, which never reads them as markup.
  interpolation: { escapeValue: false },
});
