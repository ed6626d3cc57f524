import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Text} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {spacing, useLayoutSize} from '../../theme';
import {
  describeCard,
  describeCondition,
  getCardName,
} from '../../utils/cardLabels';
import {joinParts} from '../../utils/text';
import {isAwaitingReview} from '../review/batchRules';
import type {Draft} from './cardForm';
import {DraftStatusChip} from './DraftStatusChip';
import {FlippableCard} from './FlippableCard';

const LONG_NAME_LENGTH = 24;

type CardSummaryProps = {
  card: CardView;
  draft: Draft;
  areDetailsVisible: boolean;
  onToggleDetails: () => void;
};

export function CardSummary({
  card,
  draft,
  areDetailsVisible,
  onToggleDetails,
}: CardSummaryProps) {
  const navigation = useNavigation();
  const {isCompact, isLargeText} = useLayoutSize();
  const description = describeCard({...draft, cardNumber: ''});
  const name = getCardName({...card, ...draft});
  const isEstimate =
    isAwaitingReview(card) &&
    !draft.gradingCompany &&
    Boolean(card.identificationDetails?.conditionReason);
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <FlippableCard
        card={card}
        width={isCompact ? 92 : 108}
        onOpen={side =>
          navigation.navigate('CardPhotos', {cardId: card.id, side})
        }
      />
      <View style={[styles.labels, !isLargeText && styles.flexible]}>
        <Text
          role="heading"
          variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        {description !== '' && (
          <>
            <Text color="textSecondary">{description}</Text>
            <Text color="textSecondary">
              {joinParts([
                draft.cardNumber && `#${draft.cardNumber}`,
                describeCondition(draft),
              ])}
              {isEstimate && ' (estimate)'}
            </Text>
          </>
        )}
        <View style={styles.status}>
          <DraftStatusChip card={card} />
        </View>
        <Button
          variant="text"
          icon={areDetailsVisible ? 'chevron-up' : 'pencil-outline'}
          label={areDetailsVisible ? 'Hide details' : 'Edit details'}
          onPress={onToggleDetails}
          style={styles.toggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.lg},
  row: {flexDirection: 'row'},
  labels: {gap: 1},
  flexible: {flex: 1},
  status: {marginTop: 6},
  toggle: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
