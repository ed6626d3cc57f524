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

/** Downloads the sample photos once, so that the camera also works offline. */
function loadFrameUrls(): Promise<string[]> {
  return Promise.all(
    sampleCards
      .flatMap(card => [card.frontUrl, card.backUrl])
      .map(async url => URL.createObjectURL(await (await fetch(url)).blob())),
  );
}

function getFrameUrl(frameUrls: string[], frameIndex: number): string {
  return frameUrls[frameIndex % frameUrls.length];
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
  frameUrls,
}: CameraViewProps & {frameUrls: string[]}) {
  const frameIndexRef = useRef(0);
  const [frameUrl, setFrameUrl] = useState(frameUrls[0]);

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
        setFrameUrl(getFrameUrl(frameUrls, frameIndexRef.current));
      }
      return {
        async capturePhoto() {
          const uri = getFrameUrl(frameUrls, frameIndexRef.current);
          advanceFrame();
          return {uri};
        },
        focusAt: async () => advanceFrame(),
      };
    },
    [frameUrls],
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

export async function createCamera(): Promise<CameraService> {
  const frameUrls = await loadFrameUrls();
  return {
    View: props => <SampleCardCamera {...props} frameUrls={frameUrls} />,
    getPermission: () => getSettings().cameraPermission,
    async requestPermission() {
      const {permissionAnswer} = getSettings();
      updateSettings({cameraPermission: permissionAnswer});
      return permissionAnswer;
    },
    hasDevice: async () => getSettings().hasCamera,
  };
}
