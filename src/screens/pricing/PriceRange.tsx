import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {CompsSummary} from '../../api/generated';
import {AmountRow, Text} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';

export function PriceRange({summary}: {summary: CompsSummary}) {
  const {isLargeText} = useLayoutSize();
  const columns = [
    {label: 'Low', value: formatMoney(summary.lowCents), align: 'left'},
    {label: 'Median', value: formatMoney(summary.medianCents), align: 'center'},
    {label: 'High', value: formatMoney(summary.highCents), align: 'right'},
  ] as const;

  if (isLargeText) {
    return (
      <View>
        {columns.map(({label, value}) => (
          <AmountRow key={label} label={label} value={value} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {columns.map(({label, value, align}) => (
        <View key={label} accessible style={styles.column}>
          <Text variant="footnote" color="textSecondary" align={align}>
            {label}
          </Text>
          <Text variant="heading" align={align}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  column: {flex: 1},
});
