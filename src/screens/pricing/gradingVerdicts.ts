import type {GradeComparison} from '../../api/generated';
import type {Tone} from '../../theme';

type VerdictText = {tone: Tone; title: string; message: string};

export function describeVerdict(comparison: GradeComparison): VerdictText {
  const {verdict, breakEvenPercent, raw} = comparison;
  switch (verdict) {
    case 'pays_at_9':
      return {
        tone: 'success',
        title: 'Worth grading',
        message: 'You come out ahead even at a 9. A lower grade may not pay.',
      };
    case 'pays_only_at_10':
      return {
        tone: 'primary',
        title: 'Pays off only at a 10',
        message:
          breakEvenPercent === null
            ? 'A 9 just covers your costs.'
            : `If the rest grade 9, you break even when ${breakEvenPercent}% of copies get a 10.`,
      };
    case 'pays_at_10':
      return {
        tone: 'primary',
        title: 'Pays off at a 10',
        message: 'Too few PSA 9s have sold to tell what a 9 would bring.',
      };
    case 'does_not_pay_at_9':
      return {
        tone: 'warning',
        title: 'Doesn’t pay at a 9',
        message: 'Too few PSA 10s have sold to tell what a 10 would bring.',
      };
    case 'does_not_pay':
      return {
        tone: 'warning',
        title: 'Better sold raw',
        message: 'Even a 10 wouldn’t bring in more than grading costs you.',
      };
    case 'not_enough_sales':
      return {
        tone: 'neutral',
        title: 'Too early to tell',
        message: `It takes 3 ${
          raw.medianCents === null ? 'raw' : 'PSA 9 or PSA 10'
        } sales from the last 90 days to compare.`,
      };
  }
}
