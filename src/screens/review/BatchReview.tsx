import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  HeaderAction,
  Notice,
  Screen,
  usePullToRefresh,
} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {spacing} from '../../theme';
import {pluralize} from '../../utils/text';
import {RejectedItemNotice} from '../scan/RejectedItemNotice';
import {
  isBulkEditable,
  needsPrice,
  needsSaving,
  summarizeBatch,
} from './batchRules';
import {BatchSummary} from './BatchSummary';
import {BatchToolbar} from './BatchToolbar';
import {BulkActionBar} from './BulkActionBar';
import {PublishBar} from './PublishBar';
import {ReviewRow} from './ReviewRow';
import {useRowActions} from './useRowActions';
import {useSelection} from './useSelection';
import {useSortedCards} from './useSortedCards';

export const BATCH_REVIEW_TITLE = 'Batch review';

type BatchReviewProps = {
  batchId: string;
  cards: CardView[];
  refetch: () => Promise<unknown>;
};

/** A batch that has at least one card. */
export function BatchReview({batchId, cards, refetch}: BatchReviewProps) {
  const navigation = useNavigation();
  const {sortedCards, sort, setSort} = useSortedCards(cards);
  const selection = useSelection(sortedCards);
  const {openCard, approveCard} = useRowActions(sortedCards);
  const {isRefreshing, onRefresh} = usePullToRefresh(refetch);
  const {isEditing, selectedCards} = selection;
  const nextCard = sortedCards.find(needsSaving);
  const unpricedIds = sortedCards.filter(needsPrice).map(card => card.id);
  const totals = summarizeBatch(cards);
  const hasDrafts = totals.publishedCount < totals.cardCount;

  // Android's back button leaves editing before it leaves the screen.
  usePreventRemove(isEditing, selection.stopEditing);

  const draftsFooter = isEditing ? (
    <BulkActionBar cards={selectedCards} />
  ) : (
    <PublishBar
      cards={selectedCards}
      onReviewNext={nextCard && (() => openCard(nextCard))}
    />
  );
  const publishedFooter = (
    <Button
      label="View in Inventory"
      onPress={() =>
        navigation.dispatch(
          StackActions.popTo('Home', {
            screen: 'Inventory',
            params: {tab: 'listed'},
          }),
        )
      }
    />
  );

  return (
    <Screen
      title={
        isEditing ? `${selectedCards.length} selected` : BATCH_REVIEW_TITLE
      }
      isScrollable={false}
      headerLeft={
        isEditing ? (
          <HeaderAction label="Done" onPress={selection.stopEditing} />
        ) : undefined
      }
      headerRight={
        selection.hasSelectableCards && (
          <HeaderAction
            label={selection.isAllSelected ? 'Deselect all' : 'Select all'}
            onPress={selection.toggleAll}
          />
        )
      }
      footer={hasDrafts ? draftsFooter : publishedFooter}>
      <FlashList
        data={sortedCards}
        keyExtractor={card => card.id}
        // Sorting must not scroll to follow the first visible row.
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <BatchSummary totals={totals} />
            {cards.map(
              ({id, rejectedItem}) =>
                rejectedItem && (
                  <RejectedItemNotice key={id} item={rejectedItem} />
                ),
            )}
            {unpricedIds.length > 0 && !isEditing && (
              <Notice
                icon="tag-outline"
                hasInlineAction
                message={`${pluralize(
                  unpricedIds.length,
                  'card has',
                  'cards have',
                )} no price.`}
                action={{
                  label: 'Price the rest',
                  onPress: () =>
                    navigation.navigate('PriceTheRest', {cardIds: unpricedIds}),
                }}
              />
            )}
            <BatchToolbar
              batchId={batchId}
              sort={sort}
              onSortChange={setSort}
              isEditing={isEditing}
              onStartEditing={
                cards.some(isBulkEditable) ? selection.startEditing : undefined
              }
            />
          </View>
        }
        renderItem={({item: card}) => (
          <ReviewRow
            card={card}
            isEditing={isEditing}
            hasCheckbox={hasDrafts}
            isSelectable={selection.isSelectable(card)}
            isSelected={selection.isSelected(card)}
            onOpen={openCard}
            onApprove={approveCard}
            onToggle={selection.toggleCard}
            onStartEditing={selection.startEditing}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {gap: spacing.sm, marginBottom: spacing.sm},
});
