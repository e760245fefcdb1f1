import Geolocation from '@react-native-community/geolocation';

import type { Position } from '../ports';

// A forecast needs the district, not the field, so a recent rough fix will do.
const ROUGH_FIX = { enableHighAccuracy: false, maximumAge: 30 * 60_000 };
const TIMEOUT_MS = 8_000;

export function readPosition(timeout = TIMEOUT_MS): Promise<Position> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
      error =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { ...ROUGH_FIX, timeout },
    ),
  );
}
