import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { locator } from './locator';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(found =>
    found({ coords: { latitude: 10, longitude: 105 } }),
  ),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (_name, disk = new Map()) => ({
    getItem: async key => disk.get(key) ?? null,
    setItem: async (key, value) => disk.set(key, value),
  }),
}));

const FOUND = { status: 'found', lat: 10, lon: 105 };

test('Android prompts only when it may, and only for the rough location', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const prompt = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  expect(await locator.locate({ mayAsk: false })).toEqual({ status: 'denied' });
  expect(await locator.locate({ mayAsk: true })).toEqual(FOUND);
  expect(prompt.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
});

test('iOS reads the position silently only once the user has been asked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await locator.locate({ mayAsk: false })).toEqual({ status: 'denied' });
  expect(await locator.locate({ mayAsk: true })).toEqual(FOUND);
  expect(await locator.locate({ mayAsk: false })).toEqual(FOUND);
  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(
    true,
  );
});

test.each([
  [1, 'denied'],
  [3, 'unavailable'],
])('error code %i is %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_found, fail) =>
    fail({ code, PERMISSION_DENIED: 1 }),
  );
  expect(await locator.locate({ mayAsk: true })).toEqual({ status });
});
