import type {CompGrade} from '../../api/generated';
import type {Card} from '../../api/types';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {describeCondition} from '../../utils/cardLabels';
import {joinParts} from '../../utils/text';
import {GRADE_LABELS} from './labels';

const SEARCH_URL = 'https://www.ebay.com/sch/i.html';
const SOLD_SPORTS_CARDS_QUERY = '_sacat=261328&LH_Sold=1&LH_Complete=1';

/** Without `grade`, a graded card is searched in its own grade. */
function buildSoldSearchUrl(card?: Card, grade?: CompGrade): string {
  const ownGrade = card?.gradingCompany && describeCondition(card);
  const chosenGrade = grade && grade !== 'raw' && GRADE_LABELS[grade];
  const keywords = joinParts(
    [
      card?.year,
      card?.set,
      card?.player,
      card?.parallel,
      card?.cardNumber,
      chosenGrade ?? ownGrade,
    ],
    ' ',
  );
  const encodedKeywords = encodeURIComponent(keywords);
  return `${SEARCH_URL}?_nkw=${encodedKeywords}&${SOLD_SPORTS_CARDS_QUERY}`;
}

/** Returns a function that opens eBay's sold search in the system browser. */
export function useSoldSearch() {
  const openUrl = useOpenUrl();
  return (card?: Card, grade?: CompGrade) =>
    openUrl(buildSoldSearchUrl(card, grade));
}
