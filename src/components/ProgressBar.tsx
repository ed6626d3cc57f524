import React from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, useTheme, type ColorName} from '../theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
};

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {height: 8, borderRadius: radii.pill},
}));
