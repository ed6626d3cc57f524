import React from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  radii,
  sizes,
  spacing,
  useLayoutSize,
  useTheme,
  type ColorName,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primary', background: 'primaryContainer'},
  destructive: {foreground: 'error', background: 'errorContainer'},
  text: {foreground: 'primary', background: 'transparent'},
  destructiveText: {foreground: 'error', background: 'transparent'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is 44 points high; text variants are always small. */
  size?: 'regular' | 'small';
  /** Left out under large text, where the label needs the width. */
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = 2,
  style,
  ...touchableProps
}: ButtonProps) {
  const {colors} = useTheme();
  const {isLargeText} = useLayoutSize();
  const {foreground, background} = VARIANT_COLORS[variant];
  const isFilled = background !== 'transparent';
  const isSmall = size === 'small' || !isFilled;
  const color = disabled ? 'textSecondary' : foreground;
  const fill = disabled && isFilled ? 'surfaceMuted' : background;
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        !isFilled && styles.unfilled,
        {backgroundColor: colors[fill]},
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'heading'}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        align={isFilled ? 'center' : undefined}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  small: {minHeight: sizes.touchTarget},
  unfilled: {paddingHorizontal: 0},
  label: {flexShrink: 1},
});
