import {useNavigation} from '@react-navigation/native';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CardThumbnail,
  Icon,
  Panel,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import {useCachedCard, type CardView} from '../../hooks/useCards';
import {isCardEditable} from '../../store/cardView';
import {spacing, useLayoutSize} from '../../theme';
import {
  describeCard,
  getCardName,
  SHIPPING_LABELS,
} from '../../utils/cardLabels';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {DraftStatusChip, formatDraftStatus} from '../card/DraftStatusChip';
import {useDeleteDrafts} from '../card/useDeleteDrafts';
import {describeListing} from './listingLabels';
import {SwipeableRow, type RowAction} from './SwipeableRow';
import {useListingActions} from './useListingActions';

type InventoryRowProps = {
  cardId: string;
  now: Date;
  isSelecting: boolean;
  isSelected: boolean;
  /** Omitted on a tab without bulk actions. */
  onToggle?: (cardId: string) => void;
};

function useRowAction(card: CardView): RowAction | undefined {
  const deleteDrafts = useDeleteDrafts();
  const {endListings, deleteCards} = useListingActions();
  const deletion = {label: 'Delete', icon: 'trash-can-outline'} as const;
  if (isCardEditable(card)) {
    return {...deletion, onPress: () => deleteDrafts([card.id])};
  }
  if (card.status === 'ended') {
    return {...deletion, onPress: () => deleteCards([card])};
  }
  if (card.status === 'listed') {
    return {
      label: 'End listing',
      icon: 'stop-circle-outline',
      onPress: () => endListings([card]),
    };
  }
  return undefined;
}

function isAwaitingOrder(card: CardView): boolean {
  return card.status === 'sold' && card.soldPriceCents === null;
}

function describePriceNote(card: CardView): string {
  if (card.soldPriceCents !== null) {
    return 'Sale price';
  }
  if (card.priceCents === null) {
    if (card.status === 'scanning') {
      return '';
    }
    return card.compsStatus === 'pending' ? 'Pricing…' : 'No price';
  }
  if (isAwaitingOrder(card)) {
    return card.format === 'auction' ? 'Starting bid' : 'Asking';
  }
  return SHIPPING_LABELS[card.shippingMethod];
}

function getProblem(card: CardView): string | null | undefined {
  return card.rejectedItem?.rejection?.message ?? card.errorMessage;
}

/** Reads its own card from the cache, so one card's update renders one row. */
export const InventoryRow = memo(function InventoryRowContainer({
  cardId,
  ...rowProps
}: InventoryRowProps) {
  const card = useCachedCard(cardId);
  return card ? <CardRow card={card} {...rowProps} /> : null;
});

function CardRow({
  card,
  now,
  isSelecting,
  isSelected,
  onToggle,
}: Omit<InventoryRowProps, 'cardId'> & {card: CardView}) {
  const navigation = useNavigation();
  const {isCompact, isLargeText} = useLayoutSize();
  const rowAction = useRowAction(card);
  const action = isSelecting ? undefined : rowAction;
  const name = getCardName(card);
  const description = describeCard(card);
  const priceCents = card.soldPriceCents ?? card.priceCents;
  const price = priceCents === null ? '' : formatMoney(priceCents);
  const priceNote = describePriceNote(card);
  // A narrow row keeps only the notes without which its price would mislead.
  const isPriceNoteVisible =
    priceNote !== '' &&
    (!isCompact || priceCents === null || isAwaitingOrder(card));
  const listingChip = describeListing(card, now);
  const status = listingChip?.label ?? formatDraftStatus(card);
  const problem = getProblem(card);

  const toggleCard = onToggle && (() => onToggle(card.id));
  const openCard = () =>
    navigation.navigate(isCardEditable(card) ? 'CardDetail' : 'ListingDetail', {
      cardId: card.id,
    });

  const row = (
    <Panel style={styles.panel}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={joinParts(
          [name, description, price, priceNote, status, problem],
          ', ',
        )}
        accessibilityActions={
          action ? [{name: 'remove', label: action.label}] : []
        }
        onAccessibilityAction={action?.onPress}
        onPress={isSelecting ? toggleCard : openCard}
        onLongPress={toggleCard}
        style={[styles.row, isLargeText && styles.tallRow]}>
        {isSelecting && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={22}
            color={isSelected ? 'primary' : 'outline'}
          />
        )}
        <CardThumbnail
          uri={card.frontThumbnailUrl}
          width={isCompact ? 44 : 52}
        />
        <View style={styles.content}>
          <View>
            <View style={!isLargeText && styles.line}>
              <Text
                variant="heading"
                numberOfLines={2}
                style={!isLargeText && styles.label}>
                {name}
              </Text>
              {price !== '' && <Text variant="heading">{price}</Text>}
            </View>
            <View style={!isLargeText && styles.line}>
              {description !== '' && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={2}
                  style={!isLargeText && styles.label}>
                  {description}
                </Text>
              )}
              {isPriceNoteVisible && (
                <Text variant="footnote" color="textSecondary">
                  {priceNote}
                </Text>
              )}
            </View>
          </View>
          {listingChip ? (
            <StatusChip {...listingChip} />
          ) : (
            <DraftStatusChip card={card} />
          )}
          {problem ? (
            <Text variant="footnote" color="error" numberOfLines={2}>
              {problem}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </Panel>
  );

  return (
    <View testID="inventory-row" style={styles.container}>
      {action ? (
        // The key stops a recycled row from inheriting an open swipe.
        <SwipeableRow key={card.id} action={action}>
          {row}
        </SwipeableRow>
      ) : (
        row
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  panel: {padding: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  tallRow: {alignItems: 'flex-start'},
  content: {flex: 1, gap: 5},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  label: {flex: 1},
});
