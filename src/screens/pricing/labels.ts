import type {CompGrade, ExclusionReason, SaleFormat} from '../../api/generated';

export const GRADE_LABELS: Record<CompGrade, string> = {
  raw: 'Raw',
  g9: 'PSA 9',
  g10: 'PSA 10',
};

export const EXCLUSION_LABELS: Record<ExclusionReason, string> = {
  other_player: 'Different player',
  other_year: 'Different year',
  other_set: 'Different set',
  other_card: 'Different card',
  other_parallel: 'Different parallel',
  other_grade: 'Different grade',
  other_grader: 'Different grader',
  autograph_or_relic: 'Autograph or relic',
  lot: 'Lot',
  pick_list: 'Pick list',
  reprint: 'Reprint',
  sealed_product: 'Sealed product',
  damaged: 'Damaged',
  digital: 'Digital card',
  unclear: 'Title too vague',
};

export const SALE_FORMAT_LABELS: Record<SaleFormat, string> = {
  auction: 'Auction',
  fixed_price: 'Fixed price',
  best_offer: 'Best offer',
};
