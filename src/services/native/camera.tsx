import React, {useImperativeHandle, useRef, useState} from 'react';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
  type PermissionStatus,
} from 'react-native-vision-camera';

import type {CameraPermission, CameraService, CameraViewProps} from '../types';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

// At 1x, a card that fills the guide is nearer than most phones can focus.
const ZOOM_FACTOR = 2;

/** CameraX rejects a torch or zoom request that a newer one has replaced. */
function isCancellation(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

function CameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const device = useCameraDevice('back');
  // The default is a 12-megapixel photo, in HEIC on iOS.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {enableShutterSound: false},
          {},
        );
        return {uri: `file://${filePath}`};
      },
      async focusAt(point) {
        if (device?.supportsFocusMetering) {
          await cameraRef.current?.focusTo(point);
        }
      },
    }),
    [device, photoOutput],
  );

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // CameraX rejects an unsupported value, or any before the session runs.
      zoom={
        isRunning && device.maxZoom >= ZOOM_FACTOR ? ZOOM_FACTOR : undefined
      }
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      // A phone held flat over a table has no reliable physical orientation.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={() => {
        setIsRunning(true);
        onReady({hasTorch: device.hasTorch});
      }}
      onStopped={() => setIsRunning(false)}
      onError={error => {
        if (!isCancellation(error)) {
          onError(error);
        }
      }}
    />
  );
}

function getPermission(): CameraPermission {
  return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
}

export const camera: CameraService = {
  View: CameraView,
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
  async hasDevice() {
    return (await getDefaultCameraDevice('back')) !== undefined;
  },
};
