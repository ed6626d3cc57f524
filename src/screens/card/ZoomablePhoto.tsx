import React, {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Limits `offset` so that the scaled photo still covers `length` points. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

type ZoomablePhotoProps = {uri: string; label: string; onError: () => void};

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomablePhoto({uri, label, onError}: ZoomablePhotoProps) {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: event => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      offsetX.set(clampOffset(offsetX.get() * ratio, width, nextScale));
      offsetY.set(clampOffset(offsetY.get() * ratio, height, nextScale));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({x, y}) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      // The tapped point stays under the finger.
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.viewport}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <Image
            source={{uri}}
            resizeMode="contain"
            onError={onError}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  photo: {flex: 1},
});
