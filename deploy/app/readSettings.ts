import { requireAddress, requireSetting } from '@duocmua/domain/settings';
import { Platform } from 'react-native';

import type { AppSettings } from '@/config';
import type { GoogleClients } from '@/device/native';

type Values = Partial<typeof import('./settings.json')>;

/** Throws at the first setting that is missing or unsafe, naming it. */
export function readSettings(values: Values): {
  settings: AppSettings;
  googleClients: GoogleClients;
} {
  const text = (name: keyof Values): string => requireSetting(name, values[name]);
  const address = (name: keyof Values): string => requireAddress(name, values[name]);
  return {
    settings: {
      firebase: {
        projectId: text('FIREBASE_PROJECT_ID'),
        apiKey: text('FIREBASE_API_KEY'),
      },
      photoBaseUrl: address('PHOTO_BASE_URL'),
      publicBaseUrl: address('PUBLIC_BASE_URL'),
      contactEmail: text('CONTACT_EMAIL'),
    },
    googleClients: {
      webClientId: text('GOOGLE_WEB_CLIENT_ID'),
      ...(Platform.OS === 'ios' && { iosClientId: text('GOOGLE_IOS_CLIENT_ID') }),
    },
  };
}
