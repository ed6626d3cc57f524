import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Dashboard, Period} from '../../api/generated';
import {api} from '../../api/tags';
import {
  Button,
  HeaderAction,
  IconButton,
  IconRow,
  IconRowSkeleton,
  LoadError,
  LoadErrorNotice,
  Notice,
  Panel,
  RowGroup,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import type {TabScreenProps} from '../../navigation/types';
import {radii, spacing, useLayoutSize} from '../../theme';
import {toOptions} from '../../utils/cardLabels';
import {formatDateTime} from '../../utils/dates';
import {NetPanel} from './NetPanel';
import {PERIOD_LABELS} from './periodLabels';
import {RecentSales} from './RecentSales';
import {describePendingCount} from './saleLabels';
import {ToShipEntry} from './ToShipEntry';
import {Totals} from './Totals';
import {useSalesSync} from './useSalesSync';

const PERIOD_OPTIONS = toOptions(PERIOD_LABELS);

export function DashboardScreen({navigation}: TabScreenProps<'Dashboard'>) {
  const isOnline = useIsOnline();
  const {isLargeText} = useLayoutSize();
  const user = useCurrentUser();
  const {isSyncing, syncNow} = useSalesSync();
  const [selection, setSelection] = useState<{period: Period; date?: string}>({
    period: 'month',
  });
  const {data, currentData, error, isFetching, refetch} =
    api.useGetDashboardQuery(selection);
  // The previous period stays on screen, dimmed, while the next one loads.
  const dashboard = currentData ?? (isFetching ? data : undefined);
  const hasFailed = error !== undefined && !isFetching;

  const openExport = () =>
    navigation.navigate(
      'Export',
      dashboard && {startDate: dashboard.startDate, endDate: dashboard.endDate},
    );
  const exportAction = {
    icon: 'export-variant',
    label: 'Export CSV',
    onPress: openExport,
  } as const;

  function renderPeriod(shownDashboard: Dashboard) {
    const {period, startDate, endDate, totals, hasSales} = shownDashboard;
    return (
      <View style={[styles.period, !currentData && styles.outdated]}>
        <NetPanel
          dashboard={shownDashboard}
          onChangeDate={date => setSelection({period, date})}
        />
        <Totals totals={totals} />
        {hasSales && user?.marketplaceConnected === false && (
          <Notice
            tone="warning"
            message="eBay isn’t connected, so new sales aren’t being counted."
            action={{
              label: 'Connect eBay',
              onPress: () => navigation.navigate('ConnectAccount'),
            }}
          />
        )}
        <ToShipEntry />
        {totals.pendingCount > 0 && (
          <RowGroup>
            <IconRow
              icon="clock-outline"
              tone="warning"
              title={describePendingCount(totals.pendingCount)}
              subtitle="Net may change when they arrive"
              onPress={() =>
                navigation.navigate('Sales', {
                  startDate,
                  endDate,
                  isPending: true,
                })
              }
            />
          </RowGroup>
        )}
        <RecentSales dashboard={shownDashboard} />
      </View>
    );
  }

  return (
    <Screen
      title="Dashboard"
      headerRight={
        isLargeText ? (
          <IconButton {...exportAction} color="primary" />
        ) : (
          <HeaderAction {...exportAction} />
        )
      }
      onRefresh={syncNow}
      isRefreshing={isSyncing}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={selection.period}
        onChange={period => setSelection({period})}
      />
      {dashboard && hasFailed && isOnline && (
        <LoadErrorNotice
          title="These totals may be out of date"
          error={error}
          onRetry={refetch}
        />
      )}
      {dashboard && renderPeriod(dashboard)}
      {!dashboard && hasFailed && (
        <LoadError
          title="Couldn’t load your sales"
          error={error}
          onRetry={refetch}
        />
      )}
      {!dashboard && !hasFailed && <DashboardSkeleton />}
      {dashboard && user?.marketplaceConnected && (
        <View style={styles.sync}>
          {dashboard.syncedAt && (
            <Text variant="caption" color="textSecondary">
              Synced {formatDateTime(dashboard.syncedAt)}
            </Text>
          )}
          <Button
            label="Sync now"
            icon="sync"
            variant="text"
            disabled={!isOnline}
            isLoading={isSyncing}
            onPress={syncNow}
          />
        </View>
      )}
    </Screen>
  );
}

function DashboardSkeleton() {
  return (
    <>
      <Panel>
        <Skeleton width="45%" />
        <Skeleton width="55%" height={34} />
        <Skeleton height={160} radius={radii.md} />
      </Panel>
      <View style={styles.tiles}>
        {['revenue', 'fees', 'shipping'].map(name => (
          <Panel key={name} style={styles.tile}>
            <Skeleton width="60%" height={10} />
            <Skeleton />
          </Panel>
        ))}
      </View>
      <IconRowSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  period: {flexGrow: 1, gap: spacing.md},
  outdated: {opacity: 0.5, pointerEvents: 'none'},
  sync: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1, padding: spacing.md},
});
