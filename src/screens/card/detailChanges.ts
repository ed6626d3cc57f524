import type {Card, CardChanges} from '../../api/types';
import {readDetails, type CardFormValues, type DetailName} from './cardForm';
import {findDetailErrors} from './cardValidation';

const GRADING_FIELDS: DetailName[] = [
  'gradingCompany',
  'gradeValue',
  'certNumber',
];

/** The valid details that differ from `card`. Grading is valid only as a whole. */
export function findDetailChanges(
  values: CardFormValues,
  card: Card,
): CardChanges {
  const details = readDetails(values);
  const errors = findDetailErrors(values);
  const hasGradingError = GRADING_FIELDS.some(name => errors[name]);
  const isValid = (name: DetailName) =>
    GRADING_FIELDS.includes(name) ? !hasGradingError : !errors[name];
  return Object.fromEntries(
    (Object.keys(details) as DetailName[])
      .filter(name => isValid(name) && details[name] !== card[name])
      .map(name => [name, details[name]]),
  );
}
