import React from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {overlayColors, radii, sizes, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `overlay` is the round dark control over a camera preview or a photo. */
  variant?: 'plain' | 'overlay';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  color = 'text',
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps) {
  const isOverlay = variant === 'overlay';
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.button,
        isOverlay && styles.overlay,
        touchableProps.disabled && styles.disabled,
        style,
      ]}>
      <Icon
        name={icon}
        color={color}
        overlayColor={isOverlay ? overlayColors.text : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  overlay: {width: 48, height: 48, backgroundColor: overlayColors.control},
  disabled: {opacity: 0.4},
});
