import React, {createContext, useContext, type ReactNode} from 'react';

import type {DeviceServices} from './types';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  deviceServices,
  children,
}: DeviceServicesProviderProps) {
  return (
    <DeviceServicesContext.Provider value={deviceServices}>
      {children}
    </DeviceServicesContext.Provider>
  );
}

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices requires a DeviceServicesProvider');
  }
  return deviceServices;
}
