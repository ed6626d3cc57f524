import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Rect} from 'react-native-svg';

import type {CardComps, CompGrade, CompsSummary} from '../../api/generated';
import {Text} from '../../components';
import {radii, spacing, useTheme} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';

const INSET = 8;
const MIN_BAND_HEIGHT = 12;
const DENSE_SALE_COUNT = 60;

type PriceChartProps = {
  comps: CardComps;
  grade: CompGrade;
  summary: CompsSummary;
  height: number;
  hasDateLabels?: boolean;
};

/** One dot a sale, over the median's line and the band of the middle half. */
export function PriceChart({
  comps,
  grade,
  summary,
  height,
  hasDateLabels,
}: PriceChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const sales = comps.comps.filter(sale => sale.grade === grade);
  const {lowCents, highCents} = summary;
  const startDate = parseISO(comps.windowStart);
  const countDays = (date: string) =>
    differenceInCalendarDays(parseISO(date), startDate);
  const dayCount = countDays(comps.windowEnd);

  const getX = (date: string) =>
    INSET + Math.min(1, countDays(date) / dayCount) * (width - 2 * INSET);
  const getY = (cents: number) => {
    const rangeCents = highCents - lowCents;
    const depth = rangeCents === 0 ? 0.5 : (highCents - cents) / rangeCents;
    return INSET + depth * (height - 2 * INSET);
  };
  const medianY = getY(summary.medianCents);
  const bandTop = Math.min(
    getY(summary.upperQuartileCents),
    medianY - MIN_BAND_HEIGHT / 2,
  );
  const bandBottom = Math.max(
    getY(summary.lowerQuartileCents),
    medianY + MIN_BAND_HEIGHT / 2,
  );
  const priceRange = `${formatMoney(lowCents)} to ${formatMoney(highCents)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${pluralize(sales.length, 'sale')}, ${priceRange}`}
      style={styles.chart}>
      <View
        style={{height}}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Rect
              y={bandTop}
              width={width}
              height={bandBottom - bandTop}
              rx={radii.sm}
              fill={colors.primaryContainer}
            />
            <Line
              x2={width}
              y1={medianY}
              y2={medianY}
              stroke={colors.primary}
              strokeDasharray="4 4"
            />
            {sales.map(sale => (
              <Circle
                key={sale.id}
                cx={getX(sale.soldAt)}
                cy={getY(sale.soldPriceCents)}
                r={sales.length > DENSE_SALE_COUNT ? 3 : 4.5}
                fill={colors.primary}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
        )}
      </View>
      {hasDateLabels && (
        <View style={styles.dateLabels}>
          {[0, dayCount / 2, dayCount].map(days => (
            <Text key={days} variant="footnote" color="textSecondary">
              {format(addDays(startDate, days), 'MMM d')}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs},
  dateLabels: {flexDirection: 'row', justifyContent: 'space-between'},
});
