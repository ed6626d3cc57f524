import React from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {sizes} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The round selection mark of a list row. */
export function Checkbox({
  label,
  isChecked,
  onPress,
  disabled,
  style,
}: CheckboxProps) {
  const uncheckedColor = disabled ? 'fieldBorder' : 'outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, style]}>
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isChecked ? 'primary' : uncheckedColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
