import React from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type Option<T> = {value: T; label: string};

type SegmentedControlProps<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <View
      testID="segmented-control"
      role="radiogroup"
      aria-label={label}
      style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="bodyStrong"
                align="center"
                maxFontSizeMultiplier={1.5}
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {flexGrow: 1, minHeight: sizes.touchTarget, padding: 3},
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
  },
  selectedThumb: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  label: {fontSize: 14},
}));
