import React from 'react';
import {StyleSheet, View} from 'react-native';

import {Panel, Skeleton} from '../../components';
import {radii, spacing} from '../../theme';

const ROW_KEYS = [0, 1, 2];

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
      </View>
      <Skeleton width={56} height={18} />
    </View>
  );
}

export function CompsSkeleton() {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.stack}>
      <Skeleton height={44} radius={radii.md} />
      <Panel>
        <Skeleton width={120} height={12} />
        <Skeleton width={96} height={28} />
        <Skeleton height={140} />
      </Panel>
      <Skeleton width={96} />
      <Panel>
        {ROW_KEYS.map(key => (
          <SkeletonRow key={key} />
        ))}
      </Panel>
    </View>
  );
}

export function ComparisonSkeleton() {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.stack}>
      <Skeleton height={84} radius={radii.md} />
      {ROW_KEYS.map(key => (
        <Panel key={key}>
          <SkeletonRow />
          <Skeleton height={8} />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {minHeight: 40, flexDirection: 'row', alignItems: 'center'},
  lines: {flex: 1, gap: spacing.sm},
});
