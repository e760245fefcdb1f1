import type { FirebaseOptions } from 'firebase/app';

/** What differs between one operator's app and another's. An entry point hands it in. */
export type AppSettings = {
  firebase: FirebaseOptions;
  /** Photos are shown only from under this address. */
  photoBaseUrl: string;
  /** Where the public pages are served; printed QR codes hold it. */
  publicBaseUrl: string;
  /** Where users reach the operator. */
  contactEmail: string;
};
