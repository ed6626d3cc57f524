import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {SalesTotals} from '../../api/generated';
import {AmountRow, Divider, Panel, Text} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';
import {getNetColor} from './saleLabels';

/** A tile fits "$99,999.99", or "$999.99" on a narrow phone. */
const MAX_TILE_CENTS = 9_999_999;
const MAX_COMPACT_TILE_CENTS = 99_999;

/** Revenue, fees and shipping as lines that add up to the net. */
export function TotalsBreakdown({totals}: {totals: SalesTotals}) {
  return (
    <>
      <AmountRow label="Revenue" value={formatMoney(totals.revenueCents)} />
      <AmountRow label="Fees" value={formatMoney(-totals.feeCents)} />
      <AmountRow label="Shipping" value={formatMoney(-totals.shippingCents)} />
      <Divider />
      <AmountRow
        isTotal
        label="Net profit"
        value={formatMoney(totals.netCents)}
        color={getNetColor(totals.netCents)}
      />
    </>
  );
}

/** Three tiles, or the breakdown where they do not fit. */
export function Totals({totals}: {totals: SalesTotals}) {
  const {isCompact, isLargeText} = useLayoutSize();
  const tiles = [
    {label: 'Revenue', cents: totals.revenueCents},
    {label: 'Fees', cents: totals.feeCents},
    {label: 'Shipping', cents: totals.shippingCents},
  ];
  const maxCents = isCompact ? MAX_COMPACT_TILE_CENTS : MAX_TILE_CENTS;
  if (isLargeText || tiles.some(({cents}) => Math.abs(cents) > maxCents)) {
    return (
      <Panel>
        <TotalsBreakdown totals={totals} />
      </Panel>
    );
  }
  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(({label, cents}) => (
          <Panel key={label} accessible style={styles.tile}>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(cents)}
            </Text>
          </Panel>
        ))}
      </View>
      {totals.saleCount > 0 && (
        <Text variant="footnote" color="textSecondary" style={styles.formula}>
          Revenue − fees − shipping = net. Fees include promotion.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs},
  formula: {marginTop: -spacing.xs, marginHorizontal: spacing.xs},
});
