import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {toneColors, useTheme, type ColorName, type Tone} from '../theme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A value of `overlayColors`; takes precedence over `color`. */
  overlayColor?: string;
};

/** Decorative: the surrounding control supplies the accessibility label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
  overlayColor,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={overlayColor ?? colors[color]}
    />
  );
}

type IconBadgeProps = {name: IconName; tone?: Tone; size?: number};

/** An icon on a tinted disc. */
export function IconBadge({name, tone = 'primary', size = 36}: IconBadgeProps) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
