import React from 'react';
import type {CardView} from '../../hooks/useCards';
import {
  describeCard,
  describeCondition,
  getCardName,
} from '../../utils/cardLabels';
import {joinParts} from '../../utils/text';
import {isAwaitingReview} from '../review/batchRules';
import type {Draft} from './cardForm';
import {CardSummaryLayout} from './CardSummaryLayout';
import {DraftStatusChip} from './DraftStatusChip';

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
  const description = describeCard({...draft, cardNumber: ''});
  const isEstimate =
    isAwaitingReview(card) &&
    !draft.gradingCompany &&
    Boolean(card.identificationDetails?.conditionReason);
  const numberAndCondition = joinParts([
    draft.cardNumber && `#${draft.cardNumber}`,
    describeCondition(draft) + (isEstimate ? ' (estimate)' : ''),
  ]);
  return (
    <CardSummaryLayout
      card={card}
      name={getCardName({...card, ...draft})}
      descriptionLines={description ? [description, numberAndCondition] : []}
      statusChip={<DraftStatusChip card={card} />}
      action={{
        icon: areDetailsVisible ? 'chevron-up' : 'pencil-outline',
        label: areDetailsVisible ? 'Hide details' : 'Edit details',
        onPress: onToggleDetails,
      }}
    />
  );
}
