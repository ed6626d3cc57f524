import React, {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
} from '../../../src/services/types';

export interface MemoryCamera extends CameraService {
  permission: CameraPermission;
  /** The answer to the permission request. */
  permissionAnswer: CameraPermission;
  isDevicePresent: boolean;
  isRunning: boolean;
  captureCount: number;
  /** Resolves with `camera://1`, `camera://2` and so on. Tests may replace it. */
  capturePhoto(): Promise<{uri: string}>;
}

export function createMemoryCamera(): MemoryCamera {
  function MemoryCameraView({ref, isActive, onReady}: CameraViewProps) {
    const reportReady = useEffectEvent(() => onReady({hasTorch: true}));
    useEffect(() => {
      camera.isRunning = isActive;
      if (isActive) {
        reportReady();
      }
      return () => {
        camera.isRunning = false;
      };
    }, [isActive]);
    useImperativeHandle(ref, () => ({
      capturePhoto: () => camera.capturePhoto(),
      focusAt: async () => undefined,
    }));
    return <View testID="camera-view" />;
  }

  const camera: MemoryCamera = {
    permission: 'granted',
    permissionAnswer: 'granted',
    isDevicePresent: true,
    isRunning: false,
    captureCount: 0,
    View: MemoryCameraView,
    getPermission: () => camera.permission,
    async requestPermission() {
      camera.permission = camera.permissionAnswer;
      return camera.permission;
    },
    hasDevice: async () => camera.isDevicePresent,
    async capturePhoto() {
      camera.captureCount += 1;
      return {uri: `camera://${camera.captureCount}`};
    },
  };
  return camera;
}
