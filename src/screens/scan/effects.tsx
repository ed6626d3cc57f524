import React, {useEffect} from 'react';
import {StyleSheet, type LayoutRectangle} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {overlayColors, radii} from '../../theme';
import {toPositionStyle} from './previewLayout';

const FOCUS_RING_SIZE = 72;

/**
 * Runs from 0 to 1 after mounting. With Reduce Motion, Reanimated jumps to 1,
 * where every effect in this file is invisible. Remount an effect to replay it.
 */
function useProgress(durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: durationMs, easing: Easing.inOut(Easing.quad)}),
    );
  }, [progress, durationMs]);
  return progress;
}

export function ShutterFlash() {
  const progress = useProgress(180);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 1], [0, 0.55, 0]),
  }));
  return <Animated.View style={[styles.effect, styles.flash, style]} />;
}

export function FocusRing({x, y}: {x: number; y: number}) {
  const progress = useProgress(900);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
    transform: [{scale: interpolate(progress.get(), [0, 0.2, 1], [1.4, 1, 1])}],
  }));
  const position = {
    left: x - FOCUS_RING_SIZE / 2,
    top: y - FOCUS_RING_SIZE / 2,
  };
  return (
    <Animated.View style={[styles.effect, styles.ring, position, style]} />
  );
}

type ShrinkingPhotoProps = {
  uri: string;
  from: LayoutRectangle;
  to: LayoutRectangle;
};

export function ShrinkingPhoto({uri, from, to}: ShrinkingPhotoProps) {
  const progress = useProgress(380);
  const offsetX = to.x + to.width / 2 - (from.x + from.width / 2);
  const offsetY = to.y + to.height / 2 - (from.y + from.height / 2);
  const finalScale = to.width / from.width;
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.02, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      {translateX: progress.get() * offsetX},
      {translateY: progress.get() * offsetY},
      {scale: interpolate(progress.get(), [0, 1], [1, finalScale])},
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.effect, toPositionStyle(from), style]}>
      <Animated.Image source={{uri}} resizeMode="cover" style={styles.photo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  effect: {position: 'absolute', pointerEvents: 'none'},
  flash: {inset: 0, backgroundColor: overlayColors.selected},
  ring: {
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: overlayColors.selected,
  },
  photo: {flex: 1, borderRadius: radii.md},
});
