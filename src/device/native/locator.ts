import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { readPosition } from './position';
import { storage } from './storage';

import type { Locator, Position } from '../ports';

const ASKED_KEY = 'device/locationAsked';
// On iOS the clock runs while the user reads the prompt.
const PROMPT_TIMEOUT_MS = 45_000;

// The library would ask for the precise location as well.
async function locateOnAndroid(mayAsk: boolean): Promise<Position> {
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION;
  const isGranted = mayAsk
    ? (await PermissionsAndroid.request(permission)) ===
      PermissionsAndroid.RESULTS.GRANTED
    : await PermissionsAndroid.check(permission);
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  return isGranted ? readPosition() : { status: 'denied' };
}

// The library can't say that iOS has yet to ask, and would wait out its timeout.
async function locateOnIos(mayAsk: boolean): Promise<Position> {
  const wasAsked = (await storage.getItem(ASKED_KEY)) !== null;
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !mayAsk,
    authorizationLevel: 'whenInUse',
  });
  if (wasAsked) {
    return readPosition();
  }
  if (!mayAsk) {
    return { status: 'denied' };
  }
  await storage.setItem(ASKED_KEY, 'true');
  return readPosition(PROMPT_TIMEOUT_MS);
}

export const locator: Locator = {
  locate: ({ mayAsk }) =>
    Platform.OS === 'ios' ? locateOnIos(mayAsk) : locateOnAndroid(mayAsk),
};
