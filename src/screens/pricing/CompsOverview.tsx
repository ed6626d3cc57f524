import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardComps, CompGrade, CompsSummary} from '../../api/generated';
import {Notice, Panel, StatusChip, Text} from '../../components';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {PriceChart} from './PriceChart';

const CHART_HEIGHT = 104;
const MIN_TREND_PERCENT = 3;

type CompsOverviewProps = {
  comps: CardComps;
  grade: CompGrade;
  summary: CompsSummary;
};

export function CompsOverview({comps, grade, summary}: CompsOverviewProps) {
  return (
    <>
      <Panel>
        <View style={styles.headline}>
          <View accessible style={styles.median}>
            <Text variant="caption" color="textSecondary">
              Median, last 90 days
            </Text>
            <Text variant="display">{formatMoney(summary.medianCents)}</Text>
          </View>
          {summary.trendPercent !== null && (
            <TrendChip percent={summary.trendPercent} />
          )}
        </View>
        <View accessible style={styles.range}>
          <Text variant="caption" color="textSecondary">
            Low {formatMoney(summary.lowCents)}
          </Text>
          <Text variant="caption" color="textSecondary">
            High {formatMoney(summary.highCents)}
          </Text>
        </View>
        <PriceChart
          comps={comps}
          grade={grade}
          summary={summary}
          height={CHART_HEIGHT}
          hasDateLabels
        />
      </Panel>
      {summary.isThin && (
        <Notice
          tone="warning"
          message={`Only ${pluralize(
            summary.saleCount,
            'sale',
          )}, so treat this price as a rough guide.`}
        />
      )}
      {summary.isWidelySpread && (
        <Notice
          tone="warning"
          message="Prices vary a lot. Check the sales below, and drop any that aren’t like your card."
        />
      )}
    </>
  );
}

function TrendChip({percent}: {percent: number}) {
  if (Math.abs(percent) < MIN_TREND_PERCENT) {
    return (
      <StatusChip icon="trending-neutral" label="Steady" style={styles.trend} />
    );
  }
  const isUp = percent > 0;
  return (
    <StatusChip
      tone={isUp ? 'success' : 'warning'}
      icon={isUp ? 'trending-up' : 'trending-down'}
      label={`${isUp ? 'Up' : 'Down'} ${Math.abs(percent)}% in 30 days`}
      style={styles.trend}
    />
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  median: {flexShrink: 1},
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  trend: {alignSelf: 'flex-end', marginBottom: 6},
});
