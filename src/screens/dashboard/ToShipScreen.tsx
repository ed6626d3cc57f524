import {FlashList} from '@shopify/flash-list';
import React from 'react';
import {StyleSheet} from 'react-native';

import type {OrderToShip} from '../../api/generated';
import {api} from '../../api/tags';
import {
  CardListSkeleton,
  EmptyState,
  IconButton,
  LoadError,
  Screen,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {formatCount, pluralize} from '../../utils/text';
import {OrderPanel} from './OrderPanel';
import {useSalesSync} from './useSalesSync';

function renderOrder({item}: {item: OrderToShip}) {
  return <OrderPanel order={item} />;
}

export function ToShipScreen({navigation}: RootScreenProps<'ToShip'>) {
  const isOnline = useIsOnline();
  const {isSyncing, syncNow} = useSalesSync();
  const {data, error, refetch} = api.useListOrdersToShipQuery();
  const screenProps = {
    title: 'To ship',
    headerRight: (
      <IconButton
        icon="sync"
        label="Sync now"
        color="primary"
        disabled={!isOnline || isSyncing}
        onPress={syncNow}
      />
    ),
  };

  if (!data) {
    return (
      <Screen {...screenProps}>
        {error ? (
          <LoadError
            title="Couldn’t load your orders"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <CardListSkeleton rowCount={3} />
        )}
      </Screen>
    );
  }
  const {orders, orderCount} = data;
  if (orders.length === 0) {
    return (
      <Screen {...screenProps} onRefresh={syncNow} isRefreshing={isSyncing}>
        <EmptyState
          icon="package-variant-closed-check"
          tone="success"
          title="Nothing to ship"
          message="When a card sells, you’ll see where it’s stored and when it has to go."
          action={{
            label: 'See my listings',
            onPress: () =>
              navigation.popTo('Home', {
                screen: 'Inventory',
                params: {tab: 'listed'},
              }),
          }}
        />
      </Screen>
    );
  }
  const count =
    orderCount > orders.length
      ? `The ${orders.length} most urgent of ${formatCount(orderCount)} orders`
      : pluralize(orderCount, 'order');
  return (
    <Screen {...screenProps} isScrollable={false}>
      <FlashList
        data={orders}
        keyExtractor={order => order.orderId}
        renderItem={renderOrder}
        onRefresh={syncNow}
        refreshing={isSyncing}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.header}>
            {count}. An order clears once eBay shows it as shipped.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg},
  header: {paddingHorizontal: spacing.xs, paddingBottom: spacing.md},
});
