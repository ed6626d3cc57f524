import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {Dashboard} from '../../api/generated';
import {IconButton, Panel, StatusChip, Text} from '../../components';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {NetChart} from './NetChart';
import {describeChange, formatPeriod} from './periodLabels';

const CHANGE_APPEARANCES = {
  up: {icon: 'arrow-up', tone: 'success', prefix: 'Up '},
  down: {icon: 'arrow-down', tone: 'error', prefix: 'Down '},
  same: {icon: 'equal', tone: 'neutral', prefix: ''},
} as const;

type NetPanelProps = {
  dashboard: Dashboard;
  onChangeDate: (date: string) => void;
};

export function NetPanel({dashboard, onChangeDate}: NetPanelProps) {
  const {period, totals, previousTotals, previousDate, nextDate} = dashboard;
  const hasComparison = totals.saleCount + previousTotals.saleCount > 0;
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="caption" color="textSecondary" style={styles.period}>
          Net profit · {formatPeriod(dashboard)}
        </Text>
        <IconButton
          icon="chevron-left"
          label={`Previous ${period}`}
          onPress={() => onChangeDate(previousDate)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${period}`}
          disabled={nextDate === null}
          onPress={() => nextDate && onChangeDate(nextDate)}
        />
      </View>
      <View style={styles.amounts}>
        <Text
          testID="net-total"
          variant="display"
          color={totals.netCents < 0 ? 'error' : 'text'}
          style={styles.net}>
          {formatMoney(totals.netCents)}
        </Text>
        {hasComparison && <ChangeChip dashboard={dashboard} />}
      </View>
      {dashboard.hasSales && (
        <NetChart key={period + dashboard.startDate} dashboard={dashboard} />
      )}
    </Panel>
  );
}

function ChangeChip({dashboard}: {dashboard: Dashboard}) {
  const {netChangeCents} = dashboard;
  const direction = netChangeCents > 0 ? 'up' : 'down';
  const {icon, tone, prefix} =
    CHANGE_APPEARANCES[netChangeCents === 0 ? 'same' : direction];
  const label = describeChange(dashboard);
  return (
    <View accessible aria-label={prefix + label} style={styles.change}>
      <StatusChip label={label} icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: spacing.xs},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  period: {flex: 1},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  net: {fontSize: 32, lineHeight: 38},
  change: {maxWidth: '100%'},
});
