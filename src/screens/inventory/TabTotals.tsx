import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {InventorySummary, InventoryTab} from '../../api/types';
import {Chip, Skeleton, Text, type Action} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {TAB_WORDING} from './tabs';

type TabTotalsProps = {
  tab: InventoryTab;
  /** Undefined during the first load. */
  totals: InventorySummary[InventoryTab] | undefined;
  isSearching: boolean;
  action?: Action & {disabled: boolean};
};

/** The tab's value and count, with its shortcut. Sold cards count at their sold price. */
export function TabTotals({tab, totals, isSearching, action}: TabTotalsProps) {
  const {isLargeText} = useLayoutSize();
  if (!totals) {
    return (
      <View style={styles.row}>
        <Skeleton width={160} />
      </View>
    );
  }
  const [singular, plural] = isSearching
    ? ['match', 'matches']
    : TAB_WORDING[tab].nouns;
  return (
    <View style={styles.row}>
      <View accessible style={!isLargeText && styles.labels}>
        <Text variant="heading" color={tab === 'sold' ? 'success' : 'text'}>
          {formatMoney(totals.valueCents)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {pluralize(totals.count, singular, plural)}
        </Text>
      </View>
      {action && <Chip variant="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
    marginBottom: spacing.xs,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
