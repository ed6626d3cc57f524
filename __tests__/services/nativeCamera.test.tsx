import {act, render} from '@testing-library/react-native';
import React, {createRef} from 'react';
import * as visionCamera from 'react-native-vision-camera';

import {camera} from '../../src/services/native/camera';
import type {CameraHandle} from '../../src/services/types';

// The module needs native code. jest.mocked checks each value against its types.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  VisionCamera: {requestCameraPermission: jest.fn()},
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const library = jest.mocked(visionCamera);

function renderCamera({hasTorch = true, maxZoom = 8} = {}) {
  const photoOutput: Partial<visionCamera.CameraPhotoOutput> = {
    capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
  };
  const device: Partial<visionCamera.CameraDevice> = {hasTorch, maxZoom};
  library.usePhotoOutput.mockReturnValue(
    photoOutput as visionCamera.CameraPhotoOutput,
  );
  library.useCameraDevice.mockReturnValue(device as visionCamera.CameraDevice);
  const ref = createRef<CameraHandle>();
  const onError = jest.fn();
  render(
    <camera.View
      ref={ref}
      isActive
      isTorchOn
      guideFrame={null}
      onReady={jest.fn()}
      onError={onError}
    />,
  );
  const getProps = () => library.Camera.mock.lastCall![0];
  return {
    ref,
    getProps,
    onError,
    startSession: () => act(() => getProps().onStarted?.()),
  };
}

it.each<[visionCamera.PermissionStatus, string]>([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  Object.assign(library.VisionCamera, {cameraPermissionStatus: status});

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

it('reports a phone without a back camera', async () => {
  library.getDefaultCameraDevice.mockResolvedValue(undefined);

  expect(await camera.hasDevice()).toBe(false);
});

it('returns a captured photo as a file URI', async () => {
  const {ref} = renderCamera();

  const photo = await ref.current?.capturePhoto();

  expect(photo).toEqual({uri: 'file:///tmp/photo.jpg'});
});

it('captures JPEG', () => {
  renderCamera();

  expect(library.usePhotoOutput.mock.lastCall?.[0]?.containerFormat).toBe(
    'jpeg',
  );
});

it('sets the torch only once the session runs', () => {
  const {getProps, startSession} = renderCamera();
  const modeBeforeStart = getProps().torchMode;

  startSession();

  expect([modeBeforeStart, getProps().torchMode]).toEqual([undefined, 'on']);
});

it.each([
  [8, 2],
  [1, undefined],
])('with maxZoom %s sets zoom %s', (maxZoom, expectedZoom) => {
  const {getProps, startSession} = renderCamera({maxZoom});

  startSession();

  expect(getProps().zoom).toBe(expectedZoom);
});

it('never sets the torch of a device without one', () => {
  const {getProps, startSession} = renderCamera({hasTorch: false});

  startSession();

  expect(getProps().torchMode).toBeUndefined();
});

it.each([
  ['Camera device is in use', 1],
  [
    'androidx.camera.core.CameraControl$OperationCanceledException: replaced',
    0,
  ],
])('reports the error "%s" %i times', (message, expectedCount) => {
  const {getProps, onError} = renderCamera();

  getProps().onError?.(new Error(message));

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
