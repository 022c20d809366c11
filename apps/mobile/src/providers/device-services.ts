import { createContext, use } from 'react';
import type { DeviceServices } from '@/lib/device/services';

export const DeviceServicesContext = createContext<DeviceServices>({});

export function useDeviceServices(): DeviceServices {
  return use(DeviceServicesContext);
}
