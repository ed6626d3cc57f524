import React, {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';

import type {CameraService, CameraViewProps} from '../../../src/services/types';
import {sampleCards} from '../../sampleCards';
import {getSettings, updateSettings} from './settings';

const FRAME_URLS = sampleCards.flatMap(card => [card.frontUrl, card.backUrl]);

function getFrameUrl(frameIndex: number): string {
  return FRAME_URLS[frameIndex % FRAME_URLS.length];
}

/**
 * Shows the sample cards, front then back, advancing on each capture. A tap on
 * the preview skips a frame, which realigns the sides after an undo.
 */
function SampleCardCamera({
  ref,
  isActive,
  isTorchOn,
  guideFrame,
  onReady,
  onError,
  style,
}: CameraViewProps) {
  const frameIndexRef = useRef(0);
  const [frameUrl, setFrameUrl] = useState(getFrameUrl(0));

  const startSession = useEffectEvent(() => {
    if (getSettings().isCameraFailing) {
      onError(new Error('standInSettings.isCameraFailing is true'));
    } else {
      onReady({hasTorch: true});
    }
  });
  useEffect(() => {
    if (isActive) {
      startSession();
    }
  }, [isActive]);

  useImperativeHandle(
    ref,
    () => {
      function advanceFrame() {
        frameIndexRef.current += 1;
        setFrameUrl(getFrameUrl(frameIndexRef.current));
      }
      return {
        async capturePhoto() {
          const uri = getFrameUrl(frameIndexRef.current);
          advanceFrame();
          return {uri};
        },
        focusAt: async () => advanceFrame(),
      };
    },
    [],
  );

  const imageStyle: React.CSSProperties = {
    position: 'absolute',
    left: guideFrame?.x,
    top: guideFrame?.y,
    width: guideFrame?.width,
    height: guideFrame?.height,
    objectFit: 'cover',
    borderRadius: 10,
    filter: isTorchOn ? 'brightness(1.15)' : undefined,
  };
  return (
    <View style={style}>
      <div style={TABLE_STYLE} />
      {isActive && guideFrame && (
        <img alt="" src={frameUrl} style={imageStyle} />
      )}
    </View>
  );
}

const TABLE_STYLE: React.CSSProperties = {
  flex: 1,
  background: 'radial-gradient(ellipse at 50% 45%, #4a3e31, #17130e 75%)',
};

export const camera: CameraService = {
  View: SampleCardCamera,
  getPermission: () => getSettings().cameraPermission,
  async requestPermission() {
    const {permissionAnswer} = getSettings();
    updateSettings({cameraPermission: permissionAnswer});
    return permissionAnswer;
  },
  hasDevice: async () => getSettings().hasCamera,
};
