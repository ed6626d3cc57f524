import React, {useEffect} from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing, useTheme} from '../theme';
import {Panel} from './Panel';

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** A pulsing block in the position of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
  style,
}: SkeletonProps) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      aria-hidden
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.surfaceMuted,
        },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** The first-load state of a list of cards. */
export function CardListSkeleton({rowCount = 5}: {rowCount?: number}) {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Panel key={index} style={styles.row}>
          <Skeleton width={52} height={73} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width={84} height={20} radius={radii.md} />
          </View>
          <Skeleton width={48} height={16} />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
