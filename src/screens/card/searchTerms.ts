import type {Card} from '../../api/types';
import {describeCondition} from '../../utils/cardLabels';
import {MAX_TITLE_LENGTH} from '../../utils/draftRules';

export type SearchTermFields = Pick<
  Card,
  | 'title'
  | 'isRookie'
  | 'team'
  | 'printRun'
  | 'condition'
  | 'gradingCompany'
  | 'gradeValue'
>;

export function appendTerm(title: string, term: string): string {
  return `${title.trim()} ${term}`;
}

/** The terms that apply to the card, are not in its title, and still fit. */
export function listSearchTerms(card: SearchTermFields): string[] {
  if (!card.title.trim()) {
    return [];
  }
  const paddedTitle = ` ${card.title.toLowerCase()} `;
  const terms = [
    card.isRookie ? 'RC' : '',
    card.team,
    card.printRun ? `/${card.printRun}` : '',
    card.gradingCompany && card.gradeValue ? describeCondition(card) : '',
  ];
  return terms.filter(
    term =>
      term !== '' &&
      !paddedTitle.includes(` ${term.toLowerCase()} `) &&
      appendTerm(card.title, term).length <= MAX_TITLE_LENGTH,
  );
}
