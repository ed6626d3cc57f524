import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, typography} from '../theme';
import {Skeleton} from './Skeleton';

const LABEL_WIDTHS = ['55%', '40%', '45%', '38%'] as const;

/** The first-load state of a money breakdown. */
export function AmountRowSkeleton() {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.rows}>
      {LABEL_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={width} />
          <Skeleton width={56} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.sm},
  row: {
    height: typography.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
