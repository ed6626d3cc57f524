import {StackActions, useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_SIDES, type CardSide} from '../../api/types';
import {
  BottomSheet,
  Button,
  CardThumbnail,
  Notice,
  Text,
} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import type {CardView} from '../../hooks/useCards';
import {isCardEditable} from '../../store/cardView';
import {spacing} from '../../theme';
import {describeCard, getCardName} from '../../utils/cardLabels';
import {SIDE_LABELS} from './SideIndicator';
import {CAPTURE_PROBLEMS} from './useCaptureProblem';

type ScannedCardSheetProps = {card: CardView; onDismiss: () => void};

/** Shows both photos of a card from the strip, with retake and swap. */
export function ScannedCardSheet({card, onDismiss}: ScannedCardSheetProps) {
  const navigation = useNavigation();
  const {swapSides} = useCardActions();
  const [swapError, setSwapError] = useState<string>();
  const description = describeCard(card);
  const errorMessage = swapError ?? card.rejectedItem?.rejection?.message;

  function retakePhoto(side: CardSide) {
    onDismiss();
    navigation.dispatch(
      StackActions.push('Camera', {retake: {cardId: card.id, side}}),
    );
  }

  function swapPhotos() {
    swapSides(card).then(
      isSwapped =>
        setSwapError(
          isSwapped
            ? undefined
            : 'You can swap sides once both photos have uploaded.',
        ),
      () => setSwapError(CAPTURE_PROBLEMS.saveFailed.title),
    );
  }

  return (
    <BottomSheet isVisible title={getCardName(card)} onDismiss={onDismiss}>
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <View style={styles.sides}>
        {CARD_SIDES.map(side => (
          <View key={side} style={styles.side}>
            <CardThumbnail
              uri={card[`${side}ImageUrl`]}
              width={124}
              label={SIDE_LABELS[side]}
            />
            <Button
              label={`Retake ${side}`}
              variant="secondary"
              size="small"
              disabled={!isCardEditable(card)}
              onPress={() => retakePhoto(side)}
              style={styles.retake}
            />
          </View>
        ))}
      </View>
      <Button
        label="Swap front and back"
        icon="swap-horizontal"
        variant="text"
        disabled={card.isAwaitingBack || !isCardEditable(card)}
        onPress={swapPhotos}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sides: {flexDirection: 'row', gap: spacing.md},
  side: {flex: 1, alignItems: 'center', gap: spacing.md},
  retake: {alignSelf: 'stretch'},
});
