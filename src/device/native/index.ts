import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import { hide } from 'react-native-bootsplash';

import { clipboard } from './clipboard';
import { files } from './files';
import { Gradient } from './Gradient';
import { HtmlView } from './HtmlView';
import { images } from './images';
import { locator } from './locator';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { QrScanner } from './QrScanner';
import { share } from './share';
import { storage } from './storage';

import type { Device, Identity } from '../ports';

export { createIdentity } from './identity';
export type { GoogleClients } from './identity';

export function createPhoneDevice(identity: Identity): Device {
  return {
    storage,
    // A getter, so that saved content is drawn before Firebase is evaluated.
    get authPersistence() {
      return getReactNativePersistence(createAsyncStorage('auth'));
    },
    network: createNetwork(),
    clipboard,
    share,
    locator,
    images,
    files,
    notifier: createNotifier(),
    identity,
    openSettings: () => Linking.openSettings(),
    hideSplash: () => hide({ fade: true }),
    Gradient,
    HtmlView,
    QrScanner,
  };
}
