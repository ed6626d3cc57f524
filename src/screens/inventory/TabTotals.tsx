import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {InventorySummary, InventoryTab} from '../../api/types';
import {Chip, Text, type Action} from '../../components';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {TAB_WORDING} from './tabs';

type TabTotalsProps = {
  tab: InventoryTab;
  totals: InventorySummary[InventoryTab];
  isSearching: boolean;
  action?: Action & {disabled: boolean};
};

/** The tab's count and asking value, with its shortcut. */
export function TabTotals({tab, totals, isSearching, action}: TabTotalsProps) {
  const [singular, plural] = isSearching
    ? ['match', 'matches']
    : TAB_WORDING[tab].nouns;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {pluralize(totals.count, singular, plural)}
      </Text>
      {action && <Chip variant="tinted" {...action} />}
      <Text variant="heading" style={styles.value}>
        {formatMoney(totals.valueCents)}
        {tab === 'sold' && (
          <Text variant="caption" color="textSecondary">
            {' asking'}
          </Text>
        )}
      </Text>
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
    columnGap: 10,
    paddingHorizontal: spacing.xs,
  },
  value: {marginLeft: 'auto'},
});
