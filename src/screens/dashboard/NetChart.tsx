import React, {useState} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
// The package's index also imports a gradient library that the app lacks.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';

import type {Dashboard} from '../../api/generated';
import {Text} from '../../components';
import {
  createThemedStyles,
  spacing,
  useLayoutSize,
  useTheme,
} from '../../theme';
import {describeBucket, formatBucket, summarizeChart} from './periodLabels';

const PLOT_HEIGHT = 112;
/** Keeps the dot and the line's stroke inside the plot. */
const INSET = 7;
const MIN_LABELLED_ZERO_HEIGHT = 24;
const AXIS_LABEL_WIDTH = 80;
const AXIS_LABEL_STEPS = {day: 6, week: 1, month: 7, year: 3};

/** Net by bucket. Touching or adjusting it reads out one bucket. */
export function NetChart({dashboard}: {dashboard: Dashboard}) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const {period, buckets} = dashboard;
  const elapsedBuckets = buckets.filter(bucket => !bucket.isFuture);
  const lastIndex = elapsedBuckets.length - 1;
  const bucketSpacing = (width - 2 * INSET) / (buckets.length - 1);
  const summary = summarizeChart(dashboard);
  const selectedBucket = elapsedBuckets[selectedIndex ?? -1];
  const readout = selectedBucket && describeBucket(period, selectedBucket);

  const selectBucket = (index: number) =>
    setSelectedIndex(Math.min(lastIndex, Math.max(0, index)));
  const selectTouchedBucket = ({nativeEvent}: GestureResponderEvent) =>
    selectBucket(Math.round((nativeEvent.locationX - INSET) / bucketSpacing));

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="slider"
        aria-label={`Net profit chart. ${summary}`}
        aria-valuetext={readout}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectBucket(
            (selectedIndex ?? -1) +
              (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBucket}
        onResponderMove={selectTouchedBucket}
        style={styles.touchArea}>
        {selectedIndex !== undefined && (
          <View
            style={[
              styles.cursor,
              {left: INSET + selectedIndex * bucketSpacing},
            ]}
          />
        )}
        {width > 0 && (
          <NetLine
            values={elapsedBuckets.map(bucket => bucket.netCents)}
            markedIndex={selectedIndex ?? lastIndex}
            bucketCount={buckets.length}
            width={width}
            bucketSpacing={bucketSpacing}
          />
        )}
      </View>
      <AxisLabels dashboard={dashboard} bucketSpacing={bucketSpacing} />
      <Text
        aria-hidden
        variant={readout ? 'captionStrong' : 'caption'}
        color={readout ? 'text' : 'textSecondary'}>
        {readout ?? summary}
      </Text>
    </View>
  );
}

type NetLineProps = {
  values: number[];
  markedIndex: number;
  bucketCount: number;
  width: number;
  bucketSpacing: number;
};

function NetLine({
  values,
  markedIndex,
  bucketCount,
  width,
  bucketSpacing,
}: NetLineProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const totalCents = values.reduce((sum, cents) => sum + cents, 0);
  const hasValues = values.some(cents => cents !== 0);
  const signColor = totalCents < 0 ? colors.error : colors.success;
  const color = hasValues ? signColor : colors.outline;
  // Points are given as heights in the plot, so that a negative value cannot
  // change the chart's size, as the library's area below the axis does.
  const minCents = Math.min(0, ...values);
  const rangeCents = Math.max(0, ...values) - minCents || 1;
  const getHeight = (cents: number) =>
    INSET + ((cents - minCents) / rangeCents) * (PLOT_HEIGHT - INSET);
  const zeroHeight = getHeight(0);
  const isZeroLineRaised = zeroHeight > MIN_LABELLED_ZERO_HEIGHT;
  return (
    <View aria-hidden style={styles.plot}>
      <LineChart
        data={values.map((cents, index) => ({
          value: getHeight(cents),
          hideDataPoint: index !== markedIndex,
          dataPointColor: cents < 0 ? colors.error : color,
        }))}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        spacing={bucketSpacing}
        initialSpacing={INSET}
        endSpacing={INSET}
        color={color}
        thickness={2.5}
        strokeLinecap="round"
        dataPointsRadius={5}
        areaChart
        startFillColor={color}
        endFillColor={color}
        // The library fills down to the plot's bottom, not to the zero line.
        startOpacity={hasValues && !isZeroLineRaised ? 0.3 : 0}
        endOpacity={0}
        // The zero line is a second series, so that it shares the plot's offsets.
        data2={Array.from({length: bucketCount}, () => ({value: zeroHeight}))}
        color2={colors.fieldBorder}
        thickness2={1}
        startOpacity2={0}
        endOpacity2={0}
        hideDataPoints2
        zIndex1={1}
        zIndex2={0}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        disableScroll
        // Its entry animation runs timers even when it is not shown.
        animationDuration={0}
      />
      {isZeroLineRaised && (
        <Text
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.zeroLabel, {top: CHART_HEIGHT - zeroHeight}]}>
          $0
        </Text>
      )}
    </View>
  );
}

type AxisLabelsProps = {dashboard: Dashboard; bucketSpacing: number};

function AxisLabels({dashboard, bucketSpacing}: AxisLabelsProps) {
  const styles = useStyles();
  const {isLargeText} = useLayoutSize();
  const {period, buckets} = dashboard;
  const step = AXIS_LABEL_STEPS[period] * (isLargeText ? 2 : 1);
  const axisWidth = 2 * INSET + bucketSpacing * (buckets.length - 1);
  return (
    <View aria-hidden style={[styles.axis, isLargeText && styles.tallAxis]}>
      {buckets.map((bucket, index) => {
        if (index % step !== 0) {
          return null;
        }
        const centeredLeft =
          INSET + index * bucketSpacing - AXIS_LABEL_WIDTH / 2;
        const maxLeft = axisWidth - AXIS_LABEL_WIDTH;
        const isLast = index === buckets.length - 1;
        const innerAlignment =
          centeredLeft > maxLeft || isLast ? 'right' : 'center';
        return (
          <View
            key={index}
            style={[
              styles.axisLabel,
              {left: Math.max(0, Math.min(maxLeft, centeredLeft))},
            ]}>
            <Text
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
              align={index === 0 ? 'left' : innerAlignment}>
              {formatBucket(period, bucket, 'axis')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

// The library draws 10 points of padding above the plot.
const CHART_HEIGHT = PLOT_HEIGHT + 10;

const useStyles = createThemedStyles(({colors}) => ({
  chart: {gap: spacing.xs, marginTop: spacing.sm},
  // Touches must land on this view, because `locationX` is relative to its target.
  touchArea: {height: CHART_HEIGHT, pointerEvents: 'box-only'},
  plot: {height: CHART_HEIGHT, overflow: 'hidden'},
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.outline,
  },
  zeroLabel: {position: 'absolute', right: 0, marginTop: spacing.xs},
  axis: {height: 16, marginBottom: spacing.xs},
  tallAxis: {height: 24},
  axisLabel: {position: 'absolute', width: AXIS_LABEL_WIDTH},
}));
