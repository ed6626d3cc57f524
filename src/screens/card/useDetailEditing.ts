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
    clearChecked: () => setCheckedNames([]),
    saveDetails,
    isChecked: (name: DetailName) => checkedNames.includes(name),
    isUncertain: (name: DetailName) =>
      hasLowConfidence(name) && !checkedNames.includes(name),
    /** The values to offer for an uncertain field. An empty parallel is Base. */
    listCandidates(name: DetailName, readValue: string): string[] {
      if (!hasLowConfidence(name)) {
        return [];
      }
      const values = [readValue, ...(readings?.[name]?.alternatives ?? [])];
      const namedValues = [...new Set(values)].filter(Boolean);
      return name === 'parallel'
        ? [...namedValues.filter(value => value.toLowerCase() !== 'base'), '']
        : namedValues;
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
