import React from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {typography, useTheme, type ColorName, type TextVariant} from '../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : 2}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
