import { browserLocalPersistence } from 'firebase/auth';

import { clipboard } from '@/device/native/clipboard';
import { createNetwork } from '@/device/native/network';
import { storage } from '@/device/native/storage';

import { unsignedIdentity } from '../app/unsignedIdentity';

import { chooseEmail } from './chooseEmail';
import { files } from './files';
import { Gradient } from './Gradient';
import { HtmlView } from './HtmlView';
import { images } from './images';
import { locator } from './locator';
import { notifier } from './notifier';
import { hideSplash } from './page';
import { QrScanner } from './QrScanner';
import { share } from './share';

import type { Device } from '@/device';

export const browserDevice: Device = {
  storage,
  // A getter, as on the phone, so that Firebase is evaluated only when first used.
  get authPersistence() {
    return browserLocalPersistence;
  },
  network: createNetwork(),
  clipboard,
  share,
  locator,
  images,
  files,
  notifier,
  identity: unsignedIdentity(chooseEmail),
  openSettings: null,
  hideSplash,
  Gradient,
  HtmlView,
  QrScanner,
};
