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
      <Text
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={color}
        align="right"
        style={styles.value}>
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
    columnGap: spacing.md,
  },
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1},
});
