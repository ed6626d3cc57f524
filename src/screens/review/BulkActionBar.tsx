import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {spacing} from '../../theme';
import {useDeleteDrafts} from '../card/useDeleteDrafts';
import {BulkPriceSheet} from '../pricing/BulkPriceSheet';
import {BulkEditSheet} from './BulkEditSheet';

/** What can be done to the cards selected for editing. */
export function BulkActionBar({cards}: {cards: CardView[]}) {
  const deleteDrafts = useDeleteDrafts();
  const [openSheet, setOpenSheet] = useState<'details' | 'price'>();
  const closeSheet = () => setOpenSheet(undefined);
  const cardIds = cards.map(card => card.id);
  const isEmpty = cards.length === 0;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="trash-can-outline"
        label="Delete selected"
        color="error"
        disabled={isEmpty}
        onPress={() => deleteDrafts(cardIds)}
      />
      <Button
        variant="secondary"
        label="Pricing"
        accessibilityHint="Price, format and promotion"
        disabled={isEmpty}
        onPress={() => setOpenSheet('price')}
        style={styles.button}
      />
      <Button
        label="Details"
        accessibilityHint="Year, set, sport, parallel and condition"
        disabled={isEmpty}
        onPress={() => setOpenSheet('details')}
        style={styles.button}
      />
      <BulkPriceSheet
        isVisible={openSheet === 'price'}
        cardIds={cardIds}
        onDismiss={closeSheet}
      />
      {openSheet === 'details' && (
        <BulkEditSheet cards={cards} onDismiss={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  button: {flexGrow: 1},
});
