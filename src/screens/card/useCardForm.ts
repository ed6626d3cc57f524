import {useEffect} from 'react';
import {useForm, useWatch, type Resolver} from 'react-hook-form';
import {shallowEqual} from 'react-redux';
import type {Card} from '../../api/types';
import {useCardActions} from '../../hooks/useCardActions';
import {useCurrentUser} from '../../hooks/useSession';
import {ENVELOPE_CAP_CENTS} from '../../utils/draftRules';
import {
  buildDraft,
  readDetails,
  toFormValues,
  toReviewedChanges,
  type CardFormValues,
  type DetailName,
} from './cardForm';
import {findFormErrors} from './cardValidation';
import {findDetailChanges} from './detailChanges';
import {useQueueWrite} from './useQueueWrite';

type FormContext = {card: Card; envelopeThresholdCents: number};

const resolveForm: Resolver<CardFormValues, FormContext> = (
  values,
  context,
) => {
  const {card, envelopeThresholdCents} = context as FormContext;
  const draft = buildDraft(values, card, envelopeThresholdCents);
  const errors = Object.entries(findFormErrors(values, draft)).map(
    ([name, message]) => [name, {type: 'validate', message}],
  );
  return errors.length > 0
    ? {values: {}, errors: Object.fromEntries(errors)}
    : {values, errors: {}};
};

/** The form of one card. Server updates fill the fields that are not edited. */
export function useCardForm(card: Card) {
  const {editCard} = useCardActions();
  const queueWrite = useQueueWrite();
  const envelopeThresholdCents =
    useCurrentUser()?.envelopeThresholdCents ?? ENVELOPE_CAP_CENTS;
  const savedValues = toFormValues(card);
  const form = useForm<CardFormValues, FormContext>({
    values: savedValues,
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
      keepTouched: true,
    },
    resolver: resolveForm,
    context: {card, envelopeThresholdCents},
    mode: 'onTouched',
  });
  const {trigger, getValues} = form;
  const {dirtyFields, isSubmitted} = form.formState;
  const values = {...savedValues, ...useWatch({control: form.control})};
  const draft = buildDraft(values, card, envelopeThresholdCents);
  const savedDraft = buildDraft(savedValues, card, envelopeThresholdCents);

  // Derived values change without an edit to their own field.
  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [draft.title, draft.priceCents, isSubmitted, trigger]);

  return {
    form,
    values,
    draft,
    // An edit that equals the derived value, or was already sent, is not a loss.
    hasUnsavedEdits:
      Object.keys(dirtyFields).length > 0 &&
      !shallowEqual(
        toReviewedChanges(values, draft),
        toReviewedChanges(savedValues, savedDraft),
      ),
    /** Saves corrected details at once, so that the server prices the right card. */
    async saveDetails() {
      const changes = findDetailChanges(getValues(), card);
      if (Object.keys(changes).length > 0) {
        await queueWrite(() => editCard(card.id, changes));
      }
    },
    /** Marks the details as unedited, so that a new reading replaces them. */
    resetDetails() {
      const names = Object.keys(readDetails(savedValues)) as DetailName[];
      for (const name of [...names, 'isGraded'] as const) {
        form.setValue(name, savedValues[name], {shouldDirty: true});
      }
    },
    /** Resolves with false when the edit could not be stored. */
    saveAsReady(validValues: CardFormValues) {
      const validDraft = buildDraft(validValues, card, envelopeThresholdCents);
      const changes = toReviewedChanges(validValues, validDraft);
      return queueWrite(() => editCard(card.id, changes));
    },
  };
}
