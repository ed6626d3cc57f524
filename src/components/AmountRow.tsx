import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../theme';
import {Text} from './Text';

type AmountRowProps = {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
};

/** One line of a money breakdown. */
export function AmountRow({label, value, color, isTotal}: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'bodyStrong'} color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: {flexShrink: 1},
});
