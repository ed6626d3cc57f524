import {FlashList} from '@shopify/flash-list';
import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {SaleSummary} from '../../api/generated';
import {salesQueries} from '../../api/salesQueries';
import {
  CardListSkeleton,
  EmptyState,
  LoadError,
  LoadErrorNotice,
  RowGroup,
  Screen,
  Text,
} from '../../components';
import type {RootScreenProps} from '../../navigation/types';
import {spacing, useTheme} from '../../theme';
import {formatDateRange} from './periodLabels';
import {SaleRow} from './SaleRow';
import {useSalesSync} from './useSalesSync';

function renderSale({item}: {item: SaleSummary}) {
  return (
    <RowGroup style={styles.row}>
      <SaleRow sale={item} />
    </RowGroup>
  );
}

export function SalesScreen({navigation, route}: RootScreenProps<'Sales'>) {
  const {colors} = useTheme();
  const {isSyncing, syncNow} = useSalesSync();
  const {startDate, endDate, isPending} = route.params ?? {};
  const query = salesQueries.useLoadSalesInfiniteQuery({
    startDate,
    endDate,
    isPending,
  });
  const sales = query.currentData?.pages.flatMap(page => page.sales);
  const error = query.isFetching ? undefined : query.error;
  const range = startDate && endDate && formatDateRange(startDate, endDate);
  const title = isPending ? 'Costs pending' : 'Sales';

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (!sales) {
    return (
      <Screen title={title}>
        {error ? (
          <LoadError
            title="Couldn’t load your sales"
            error={error}
            onRetry={query.refetch}
          />
        ) : (
          <CardListSkeleton />
        )}
      </Screen>
    );
  }
  if (sales.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={isPending ? 'check' : 'chart-line'}
          title={isPending ? 'Every cost is in' : 'No sales'}
          message={range || 'Sales appear here as your cards sell.'}
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <FlashList
        data={sales}
        keyExtractor={sale => sale.id}
        renderItem={renderSale}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        onRefresh={syncNow}
        refreshing={isSyncing}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="caption" color="textSecondary">
              {range || 'All time'}
            </Text>
            <Text variant="caption" color="textSecondary">
              Net
            </Text>
          </View>
        }
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && (
              <ActivityIndicator color={colors.primary} />
            )}
            {error && (
              <LoadErrorNotice
                title="Couldn’t load more sales"
                error={error}
                onRetry={query.hasNextPage ? loadMore : query.refetch}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
  row: {marginBottom: spacing.sm},
});
