import {FlashList, type FlashListRef} from '@shopify/flash-list';
import React, {useEffect, useRef, useState, type ReactElement} from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {Notice, usePullToRefresh} from '../../components';
import type {InventoryList} from '../../hooks/useInventory';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing, useTheme} from '../../theme';
import {InventoryRow} from './InventoryRow';
import {useCurrentTime} from './useCurrentTime';

// Near the top, a new first row scrolls into view. Elsewhere the rows stay still.
const CONTENT_POSITION = {autoscrollToTopThreshold: 80};

type CardListProps = {
  list: InventoryList;
  header: ReactElement;
  /** Shown in place of the rows: the first load, an error or an empty state. */
  placeholder: ReactElement;
  selectedIds: ReadonlySet<string> | null;
  onToggle?: (cardId: string) => void;
  onRefresh: () => Promise<unknown>;
  initialOffset: number;
  onOffsetChange: (offset: number) => void;
};

export function CardList({
  list,
  header,
  placeholder,
  selectedIds,
  onToggle,
  onRefresh,
  initialOffset,
  onOffsetChange,
}: CardListProps) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const listRef = useRef<FlashListRef<string>>(null);
  const refresh = usePullToRefresh(onRefresh);

  // FlashList reports the end once, and `loadMore` does nothing during a refetch,
  // so the call repeats until the rows change.
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number>();
  useEffect(() => {
    if (rowCountAtEnd === list.cardIds.length && !list.loadMoreError) {
      list.loadMore();
    }
  }, [list, rowCountAtEnd]);

  function restoreOffset() {
    if (initialOffset > 0) {
      listRef.current?.scrollToOffset({offset: initialOffset, animated: false});
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="inventory-list"
      data={list.cardIds}
      keyExtractor={cardId => cardId}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLoad={restoreOffset}
      onScroll={event => onOffsetChange(event.nativeEvent.contentOffset.y)}
      onEndReached={() => setRowCountAtEnd(list.cardIds.length)}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRefreshing}
          onRefresh={refresh.onRefresh}
          tintColor={colors.textSecondary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={<View style={styles.gutters}>{header}</View>}
      ListEmptyComponent={<View style={styles.gutters}>{placeholder}</View>}
      ListFooterComponent={
        <View style={[styles.gutters, styles.footer]}>
          {list.isLoadingMore && (
            <ActivityIndicator
              aria-label="Loading more cards"
              color={colors.textSecondary}
            />
          )}
          {Boolean(list.loadMoreError) && isOnline && (
            <Notice
              tone="error"
              message={getErrorMessage(list.loadMoreError)}
              action={{
                label: 'Retry',
                onPress: list.hasMore ? list.loadMore : list.refetch,
              }}
            />
          )}
        </View>
      }
      renderItem={({item: cardId}) => (
        <InventoryRow
          cardId={cardId}
          now={now}
          isSelecting={selectedIds !== null}
          isSelected={selectedIds?.has(cardId) ?? false}
          onToggle={onToggle}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  gutters: {paddingHorizontal: spacing.lg},
  footer: {paddingBottom: spacing.sm},
});
