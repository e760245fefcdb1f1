import { readPosition } from '@/device/native/position';

import type { Locator } from '@/device';

export const locator: Locator = {
  locate: async ({ mayAsk }) => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return mayAsk || state === 'granted' ? readPosition() : { status: 'denied' };
  },
};
