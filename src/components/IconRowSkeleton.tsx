import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme';
import {RowGroup} from './Panel';
import {Skeleton} from './Skeleton';

/** The first-load state of a RowGroup of IconRows. */
export function IconRowSkeleton({rowCount}: {rowCount: number}) {
  return (
    <RowGroup accessible aria-label="Loading" aria-busy>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <Skeleton width="45%" />
          <Skeleton width={48} style={styles.value} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  value: {marginLeft: 'auto'},
});
