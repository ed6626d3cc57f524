import React from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, sizes, spacing, toneColors, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type StatusChipProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

/** A read-only tinted label. */
export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  style,
}: StatusChipProps) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.status, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="footnoteStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Set for a filter or a choice; leave undefined for a one-tap action. */
  isSelected?: boolean;
  icon?: IconName;
  /** `surface` sits on the screen background, the others inside a Panel. */
  variant?: 'surface' | 'tinted' | 'outlined';
  role?: TouchableProps['role'];
  disabled?: boolean;
  accessibilityLabel?: string;
};

/** A pressable pill inside a 44-point target. */
export function Chip({
  label,
  isSelected,
  icon,
  variant = 'surface',
  role = 'button',
  accessibilityLabel = label,
  ...touchableProps
}: ChipProps) {
  const {colors} = useTheme();
  const isTinted = variant === 'tinted';
  const idleColor = variant === 'surface' ? 'text' : 'primary';
  const idleFill = isTinted ? colors.primaryContainer : colors.surface;
  const color = isSelected ? 'onPrimary' : idleColor;
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      style={[styles.target, touchableProps.disabled && styles.disabled]}>
      <View
        style={[
          styles.pill,
          {backgroundColor: isSelected ? colors.primary : idleFill},
          variant === 'outlined' && [
            styles.outlined,
            {borderColor: colors.primary},
          ],
        ]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({children}: {children: React.ReactNode}) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
  },
  outlined: {borderWidth: 1},
  label: {flexShrink: 1},
  disabled: {opacity: 0.5},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
