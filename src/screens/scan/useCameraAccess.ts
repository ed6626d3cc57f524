import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {CameraPermission} from '../../services/types';

export type CameraAccess = CameraPermission | 'checking' | 'noDevice';

/** Read again on return to the foreground, where it may have been granted. */
export function useCameraPermission() {
  const {camera} = useDeviceServices();
  const [permission, setPermission] = useState(camera.getPermission);
  const refreshPermission = useCallback(
    () => setPermission(camera.getPermission()),
    [camera],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);
  return {permission, refreshPermission};
}

/** Looks for a camera, and asks for permission if it has not been decided. */
export function useCameraAccess() {
  const {camera} = useDeviceServices();
  const {permission, refreshPermission} = useCameraPermission();
  const [hasDevice, setHasDevice] = useState<boolean>();

  const requestPermission = useCallback(() => {
    camera.requestPermission().then(refreshPermission, refreshPermission);
  }, [camera, refreshPermission]);

  useEffect(() => {
    camera.hasDevice().then(setHasDevice, () => setHasDevice(false));
  }, [camera]);

  useEffect(() => {
    if (hasDevice && camera.getPermission() === 'undetermined') {
      requestPermission();
    }
  }, [camera, hasDevice, requestPermission]);

  let access: CameraAccess = permission;
  if (!hasDevice) {
    access = hasDevice === undefined ? 'checking' : 'noDevice';
  }
  return {access, requestPermission};
}
