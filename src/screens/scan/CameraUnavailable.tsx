import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, EmptyState, Notice, Screen} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {overlayColors} from '../../theme';
import type {CameraAccess} from './useCameraAccess';
import type {CaptureProblem} from './useCaptureProblem';

export const CAMERA_DENIED_TITLE = 'Camera access is off';
export const CAMERA_DENIED_MESSAGE =
  'Flipstack needs the camera to photograph your cards. Turn it on in Settings, or use photos you already have.';

const EXPLANATIONS = {
  undetermined: {
    icon: 'camera-outline',
    title: 'Scan with your camera',
    message:
      'Flipstack uses photos of both sides to identify and list each card.',
  },
  denied: {
    icon: 'camera-off-outline',
    title: CAMERA_DENIED_TITLE,
    message: CAMERA_DENIED_MESSAGE,
  },
  noDevice: {
    icon: 'camera-off-outline',
    title: 'No camera found',
    message: 'You can still add cards from photos you already have.',
  },
} as const;

type CameraUnavailableProps = {
  access: Exclude<CameraAccess, 'granted'>;
  title: string;
  pickLabel: string;
  problem: CaptureProblem | null;
  onRequestPermission: () => void;
  onPickPhotos: () => void;
  /** The progress of the batch, above the explanation. */
  children?: ReactNode;
};

export function CameraUnavailable({
  access,
  title,
  pickLabel,
  problem,
  onRequestPermission,
  onPickPhotos,
  children,
}: CameraUnavailableProps) {
  const {links} = useDeviceServices();
  if (access === 'checking') {
    return <View style={styles.blank} />;
  }
  const footer = (
    <>
      {access === 'undetermined' && (
        <Button label="Allow camera" onPress={onRequestPermission} />
      )}
      {access === 'denied' && (
        <Button label="Open settings" onPress={links.openAppSettings} />
      )}
      <Button
        label={pickLabel}
        icon="image-multiple-outline"
        variant={access === 'noDevice' ? 'primary' : 'secondary'}
        onPress={onPickPhotos}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {problem && <Notice tone="error" {...problem} />}
      {children}
      <EmptyState {...EXPLANATIONS[access]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blank: {flex: 1, backgroundColor: overlayColors.background},
});
