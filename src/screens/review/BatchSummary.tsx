import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Panel, Text} from '../../components';
import {
  radii,
  spacing,
  useLayoutSize,
  useTheme,
  type ColorName,
} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import type {BatchTotals} from './batchRules';

function describeProgress(totals: BatchTotals): string {
  const draftCount = totals.cardCount - totals.publishedCount;
  return draftCount > 0
    ? `${totals.readyCount} of ${draftCount} ready`
    : 'All published';
}

function describeRemainingWork(totals: BatchTotals): string {
  const {scanningCount, needsReviewCount, identifiedCount} = totals;
  if (scanningCount > 0) {
    return `${scanningCount} to identify`;
  }
  if (needsReviewCount > 0) {
    return `${needsReviewCount} ${
      needsReviewCount === 1 ? 'needs' : 'need'
    } review`;
  }
  if (identifiedCount > 0) {
    return `${identifiedCount} to approve`;
  }
  if (totals.publishedCount === totals.cardCount) {
    return pluralize(totals.cardCount, 'card');
  }
  return totals.publishedCount > 0
    ? `${totals.publishedCount} published`
    : 'All reviewed';
}

export function BatchSummary({totals}: {totals: BatchTotals}) {
  const {colors} = useTheme();
  const {isCompact, isLargeText} = useLayoutSize();
  const align = isLargeText ? 'left' : 'right';
  const segments: {count: number; color: ColorName}[] = [
    {count: totals.publishedCount + totals.readyCount, color: 'success'},
    {count: totals.identifiedCount, color: 'primary'},
    {count: totals.needsReviewCount, color: 'warningFill'},
    {count: totals.scanningCount, color: 'surfaceMuted'},
  ];
  return (
    <Panel accessible>
      <View style={isLargeText ? styles.stack : styles.figures}>
        <View>
          <Text variant="footnote" color="textSecondary">
            Asking value
          </Text>
          <Text variant={isCompact ? 'title' : 'display'}>
            {formatMoney(totals.valueCents)}
          </Text>
        </View>
        <View style={styles.progress}>
          <Text variant="heading" align={align}>
            {describeProgress(totals)}
          </Text>
          <Text variant="footnote" color="textSecondary" align={align}>
            {describeRemainingWork(totals)}
          </Text>
        </View>
      </View>
      <View style={styles.bar}>
        {segments
          .filter(({count}) => count > 0)
          .map(({count, color}) => (
            <View
              key={color}
              style={[
                styles.segment,
                {flex: count, backgroundColor: colors[color]},
              ]}
            />
          ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stack: {gap: spacing.sm},
  progress: {flexShrink: 1, paddingBottom: 3},
  bar: {flexDirection: 'row', gap: 3},
  segment: {height: 6, minWidth: 6, borderRadius: radii.pill},
});
