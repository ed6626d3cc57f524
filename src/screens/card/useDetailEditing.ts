import {useState} from 'react';
import type {PathValue, UseFormSetValue} from 'react-hook-form';
import type {Card} from '../../api/types';
import {isAwaitingReview} from '../review/batchRules';
import type {CardFormValues, DetailName} from './cardForm';

/** A reading below this confidence is highlighted. */
const MIN_CONFIDENCE = 0.6;

/** The state that the detail fields share: what is uncertain and what is focused. */
export function useDetailEditing(
  card: Card,
  setValue: UseFormSetValue<CardFormValues>,
  saveDetails: () => void,
) {
  const [checkedNames, setCheckedNames] = useState<string[]>([]);
  const [suggestingName, setSuggestingName] = useState<DetailName>();
  const readings = isAwaitingReview(card)
    ? card.identificationDetails?.fields
    : undefined;
  const hasLowConfidence = (name: DetailName) =>
    (readings?.[name]?.confidence ?? 1) < MIN_CONFIDENCE;
  const markChecked = (name: string) =>
    setCheckedNames(names => (names.includes(name) ? names : [...names, name]));

  return {
    suggestingName,
    setSuggestingName,
    markChecked,
    saveDetails,
    isChecked: (name: DetailName) => checkedNames.includes(name),
    isUncertain: (name: DetailName) =>
      hasLowConfidence(name) && !checkedNames.includes(name),
    /** An empty parallel is the base card, which is always a candidate. */
    getAlternatives(name: DetailName): string[] {
      if (!hasLowConfidence(name)) {
        return [];
      }
      const alternatives = readings?.[name]?.alternatives ?? [];
      return name === 'parallel'
        ? [...alternatives.filter(value => !/^(base)?$/i.test(value)), '']
        : alternatives.filter(Boolean);
    },
    chooseValue<Name extends DetailName | 'isGraded'>(
      name: Name,
      value: PathValue<CardFormValues, Name>,
    ) {
      setValue(name, value, {shouldDirty: true, shouldValidate: true});
      markChecked(name);
      setSuggestingName(undefined);
      saveDetails();
    },
  };
}

export type DetailEditing = ReturnType<typeof useDetailEditing>;
