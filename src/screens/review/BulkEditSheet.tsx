import React, {useState} from 'react';
import type {Card} from '../../api/types';
import {
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  ErrorText,
  Notice,
  SectionLabel,
  useSnackbar,
} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {toOptions} from '../../utils/cardLabels';
import {pluralize} from '../../utils/text';
import {useQueueWrite} from '../card/useQueueWrite';
import {
  buildUndoEdits,
  BULK_FIELD_LABELS,
  findBulkError,
  listAffectedCards,
  readBulkChanges,
  type BulkField,
  type BulkValues,
} from './bulkEdits';
import {BulkFieldInput} from './BulkFieldInput';

type BulkEditSheetProps = {cards: Card[]; onDismiss: () => void};

/** Sets one field on many cards. Open for as long as it is mounted. */
export function BulkEditSheet({cards, onDismiss}: BulkEditSheetProps) {
  const {editCards} = useCardActions();
  const queueWrite = useQueueWrite();
  const showSnackbar = useSnackbar();
  const [field, setField] = useState<BulkField>('year');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [values, setValues] = useState<BulkValues>({
    year: '',
    set: '',
    parallel: '',
    sport: null,
    condition: null,
  });
  const error = findBulkError(field, values);
  const affectedCards = listAffectedCards(field, cards);
  const skippedCount = cards.length - affectedCards.length;
  const affectedText = pluralize(affectedCards.length, 'card');

  const applyChanges = async () => {
    setIsSubmitted(true);
    if (error) {
      return;
    }
    onDismiss();
    const changes = readBulkChanges(field, values);
    const undoEdits = buildUndoEdits(field, affectedCards);
    const edits = affectedCards.map(card => ({cardId: card.id, changes}));
    if (await queueWrite(() => editCards(edits))) {
      showSnackbar({
        message: `${BULK_FIELD_LABELS[field]} changed on ${affectedText}`,
        action: {
          label: 'Undo',
          onPress: () => queueWrite(() => editCards(undoEdits)),
        },
      });
    }
  };

  return (
    <BottomSheet
      isVisible
      title={`Edit ${pluralize(cards.length, 'card')}`}
      onDismiss={onDismiss}
      footer={
        <Button
          label={`Apply to ${affectedText}`}
          disabled={affectedCards.length === 0}
          onPress={applyChanges}
        />
      }>
      <SectionLabel>Change</SectionLabel>
      <ChipGroup>
        {toOptions(BULK_FIELD_LABELS).map(({value, label}) => (
          <Chip
            key={value}
            role="tab"
            variant="tinted"
            label={label}
            accessibilityLabel={`Change ${label.toLowerCase()}`}
            isSelected={value === field}
            onPress={() => {
              setField(value);
              setIsSubmitted(false);
            }}
          />
        ))}
      </ChipGroup>
      <SectionLabel>To</SectionLabel>
      <BulkFieldInput
        field={field}
        values={values}
        onChange={changes => setValues({...values, ...changes})}
      />
      {isSubmitted && error && <ErrorText message={error} />}
      {skippedCount > 0 && (
        <Notice
          message={`${pluralize(
            skippedCount,
            'graded card',
          )} left out: the grade is the condition.`}
        />
      )}
    </BottomSheet>
  );
}
