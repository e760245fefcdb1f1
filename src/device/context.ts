import { createContext, useContext } from 'react';

import type { Device } from './ports';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('The entry point handed in no device');
  }
  return device;
}
