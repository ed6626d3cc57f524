import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  CardThumbnail,
  Checkbox,
  Chip,
  Panel,
  Text,
  Touchable,
} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {sizes, spacing, useLayoutSize} from '../../theme';
import {
  describeCondition,
  FORMAT_LABELS,
  getCardName,
} from '../../utils/cardLabels';
import {formatMoney} from '../../utils/money';
import {joinParts, pluralize} from '../../utils/text';
import {DraftStatusChip, formatDraftStatus} from '../card/DraftStatusChip';
import {canApprove} from './batchRules';

type ReviewRowProps = {
  card: CardView;
  isEditing: boolean;
  /** False once the whole batch is published. */
  hasCheckbox: boolean;
  isSelectable: boolean;
  isSelected: boolean;
  onOpen: (card: CardView) => void;
  onApprove: (card: CardView) => void;
  onToggle: (cardId: string) => void;
  onStartEditing: (cardId: string) => void;
};

function describePrice(card: CardView): string {
  if (card.priceCents !== null) {
    return formatMoney(card.priceCents);
  }
  if (card.status === 'scanning') {
    return '';
  }
  return card.compsStatus === 'pending' ? 'Pricing…' : 'No price';
}

/** Repeats the condition only when the title has dropped it. */
function describeTerms(card: CardView): string {
  const isAuction = card.format === 'auction';
  const condition = describeCondition(card);
  return joinParts([
    !card.title.includes(condition) && condition,
    FORMAT_LABELS[card.format],
    card.promote && !isAuction && `Promoted ${card.promoteRate}%`,
    card.compCount > 0 && pluralize(card.compCount, 'sale'),
  ]);
}

function getProblem(card: CardView): string | null | undefined {
  if (card.rejectedItem) {
    return card.rejectedItem.rejection?.message;
  }
  if (card.status === 'needs_review') {
    return card.identificationDetails?.reviewReason;
  }
  return card.status === 'failed' ? card.errorMessage : null;
}

export const ReviewRow = memo(function ReviewRowContent({
  card,
  isEditing,
  hasCheckbox,
  isSelectable,
  isSelected,
  onOpen,
  onApprove,
  onToggle,
  onStartEditing,
}: ReviewRowProps) {
  const {isCompact, isLargeText} = useLayoutSize();
  const name = getCardName(card);
  const price = describePrice(card);
  const terms = card.title && describeTerms(card);
  const problem = getProblem(card);
  const isApprovable = !isEditing && canApprove(card);
  const approveProps = {
    icon: 'check',
    label: 'Approve',
    accessibilityLabel: `Approve ${name}`,
    onPress: () => onApprove(card),
  } as const;

  return (
    <Panel testID="review-row" style={styles.panel}>
      <View style={[styles.row, !hasCheckbox && styles.inset]}>
        {hasCheckbox && (
          <Checkbox
            label={`Select ${name}`}
            isChecked={isSelected}
            disabled={!isSelectable}
            onPress={() => onToggle(card.id)}
            style={styles.checkbox}
          />
        )}
        <Touchable
          aria-label={joinParts(
            [name, formatDraftStatus(card), price, card.title, terms, problem],
            ', ',
          )}
          disabled={isEditing && !isSelectable}
          onPress={() => (isEditing ? onToggle(card.id) : onOpen(card))}
          onLongPress={isEditing ? undefined : () => onStartEditing(card.id)}
          style={[styles.content, !isLargeText && styles.row]}>
          <PhotoPair card={card} width={isCompact ? 44 : 52} />
          <View style={[styles.labels, !isLargeText && styles.flexible]}>
            <View style={!isLargeText && styles.heading}>
              <Text
                variant="heading"
                numberOfLines={isLargeText ? 2 : 1}
                style={styles.name}>
                {name}
              </Text>
              <Text
                variant={card.priceCents === null ? 'caption' : 'heading'}
                color={card.priceCents === null ? 'textSecondary' : 'text'}>
                {price}
              </Text>
            </View>
            {card.title !== '' && (
              <>
                <Text variant="caption">{card.title}</Text>
                <Text variant="footnote" color="textSecondary">
                  {terms}
                </Text>
              </>
            )}
            {problem ? (
              <Text
                variant="footnote"
                color={
                  card.rejectedItem || card.status === 'failed'
                    ? 'error'
                    : 'warning'
                }>
                {problem}
              </Text>
            ) : null}
            <View style={styles.status}>
              <DraftStatusChip card={card} />
            </View>
          </View>
        </Touchable>
        {isApprovable && !isCompact && (
          <View style={styles.approveChip}>
            <Chip variant="outlined" {...approveProps} />
          </View>
        )}
      </View>
      {isApprovable && isCompact && (
        <Button
          variant="secondary"
          size="small"
          {...approveProps}
          style={styles.footer}
        />
      )}
    </Panel>
  );
});

/** The front, with the back showing behind it. */
function PhotoPair({card, width}: {card: CardView; width: number}) {
  return (
    <View style={styles.photos}>
      {card.backThumbnailUrl && (
        <CardThumbnail
          uri={card.backThumbnailUrl}
          label="Back photo"
          width={width - 6}
          style={styles.backPhoto}
        />
      )}
      <CardThumbnail
        uri={card.frontThumbnailUrl}
        label={card.frontThumbnailUrl ? 'Front photo' : undefined}
        width={width}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {padding: 0, gap: 0, marginBottom: spacing.sm},
  row: {flexDirection: 'row'},
  // The target spans the row's height, with its mark beside the photo.
  checkbox: {justifyContent: 'flex-start', paddingTop: 34},
  inset: {paddingLeft: spacing.md},
  content: {
    flex: 1,
    gap: 10,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  photos: {alignSelf: 'flex-start', paddingRight: spacing.sm},
  backPhoto: {
    position: 'absolute',
    top: 5,
    right: 2,
    transform: [{rotate: '5deg'}],
  },
  labels: {gap: 2},
  flexible: {flex: 1},
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: {flexShrink: 1, minWidth: 0},
  status: {minHeight: 32, justifyContent: 'center', marginBottom: -2},
  approveChip: {
    position: 'absolute',
    right: 10,
    bottom: 3,
    height: sizes.touchTarget,
  },
  footer: {marginHorizontal: spacing.md, marginBottom: spacing.md},
});
