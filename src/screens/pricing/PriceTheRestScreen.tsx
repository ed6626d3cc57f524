import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {
  Button,
  CardListSkeleton,
  EmptyState,
  HeaderAction,
  IconButton,
  LoadError,
  ProgressBar,
  Screen,
} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useCards} from '../../hooks/useCards';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {pluralize} from '../../utils/text';
import {isBulkEditable} from '../review/batchRules';
import {OnePriceSheet} from './OnePriceSheet';
import {PriceEntry} from './PriceEntry';
import {parsePrice, PRICE_ERROR} from './priceInput';

const TITLE = 'Price the rest';

export function PriceTheRestScreen({
  navigation,
  route,
}: RootScreenProps<'PriceTheRest'>) {
  const {cards: allCards, ...loadState} = useCards(route.params.cardIds);
  const {editCard, editCards} = useCardActions();
  const [index, setIndex] = useState(0);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [previousPriceCents, setPreviousPriceCents] = useState<number>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const cards = allCards.filter(isBulkEditable);
  const unpricedCards = cards.filter(({priceCents}) => priceCents === null);
  const card = cards.at(index);

  function showCard(nextIndex: number) {
    setIndex(nextIndex);
    setText('');
    setError(undefined);
  }

  function showNextCard() {
    const nextCard = unpricedCards.find(other => cards.indexOf(other) > index);
    showCard(nextCard ? cards.indexOf(nextCard) : cards.length);
  }

  if (loadState.isLoading || loadState.error) {
    return (
      <Screen title={TITLE}>
        {loadState.isLoading ? (
          <CardListSkeleton rowCount={1} />
        ) : (
          <LoadError
            title="Couldn’t load these cards"
            error={loadState.error}
            onRetry={loadState.refetch}
          />
        )}
      </Screen>
    );
  }
  if (!card) {
    const skippedIndex = cards.indexOf(unpricedCards[0]);
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Done" onPress={navigation.goBack} />}>
        {unpricedCards.length === 0 ? (
          <EmptyState
            icon="check-bold"
            tone="success"
            title="Every card has a price"
            message="Review them next, then publish."
          />
        ) : (
          <EmptyState
            icon="tag-outline"
            title={`${pluralize(unpricedCards.length, 'card')} skipped`}
            message="A card needs a price before you can publish it.">
            <Button
              label="Go back to skipped cards"
              variant="secondary"
              onPress={() => showCard(skippedIndex)}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const savePrice = (priceCents: number) =>
    editCard(card.id, {priceCents})
      .then(() => {
        setPreviousPriceCents(priceCents);
        showNextCard();
      })
      .catch(cause => setError(getErrorMessage(cause)));

  const submitPrice = () => {
    const priceCents = text ? parsePrice(text) : card.priceCents;
    return priceCents === null ? setError(PRICE_ERROR) : savePrice(priceCents);
  };

  async function priceAllCards(priceCents: number) {
    await editCards(
      unpricedCards.map(({id}) => ({cardId: id, changes: {priceCents}})),
    );
    setIsSheetVisible(false);
    showCard(cards.length);
  }

  return (
    <Screen
      title={`${index + 1} of ${cards.length}`}
      isScrollable={false}
      contentStyle={styles.content}
      headerLeft={
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      }
      headerRight={
        <HeaderAction
          label="One price"
          disabled={unpricedCards.length === 0}
          onPress={() => setIsSheetVisible(true)}
        />
      }
      footer={
        <View style={styles.actions}>
          <IconButton
            icon="chevron-left"
            label="Previous card"
            color="primary"
            disabled={index === 0}
            onPress={() => showCard(index - 1)}
          />
          <Button label="Skip" variant="secondary" onPress={showNextCard} />
          <Button label="Next" onPress={submitPrice} style={styles.next} />
        </View>
      }>
      <ProgressBar
        label="Cards priced"
        progress={1 - unpricedCards.length / cards.length}
      />
      <PriceEntry
        card={card}
        text={text}
        error={error}
        previousPriceCents={previousPriceCents}
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        onUsePrice={savePrice}
      />
      {isSheetVisible && (
        <OnePriceSheet
          cardCount={unpricedCards.length}
          onApply={priceAllCards}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  next: {flex: 1},
});
