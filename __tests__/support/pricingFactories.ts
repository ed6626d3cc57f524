import type {
  CardComps,
  CompRecord,
  CompsSummary,
  ExcludedSaleRecord,
  GradeComparison,
} from '../../src/api/generated';

const SALE = {
  title: '2023 Apex Chrome Mateo Vargas #27',
  soldPriceCents: 1850,
  soldAt: '2027-01-05',
  source: 'eBay',
  saleFormat: null,
  isRemovable: false,
};

export function buildComp(overrides: Partial<CompRecord> = {}): CompRecord {
  return {
    ...SALE,
    id: 'sale-1',
    grade: 'raw',
    isCountedBySeller: false,
    ...overrides,
  };
}

export function buildExcludedSale(
  overrides: Partial<ExcludedSaleRecord> = {},
): ExcludedSaleRecord {
  return {
    ...SALE,
    id: 'sale-2',
    title: 'Lot of 5 Mateo Vargas',
    reason: 'lot',
    matchedGrade: null,
    ...overrides,
  };
}

export function buildCompsSummary(
  overrides: Partial<CompsSummary> = {},
): CompsSummary {
  return {
    saleCount: 14,
    medianCents: 1850,
    lowCents: 1300,
    highCents: 2499,
    lowerQuartileCents: 1700,
    upperQuartileCents: 2000,
    isThin: false,
    isWidelySpread: false,
    trendPercent: null,
    ...overrides,
  };
}

export function buildEmptyComps(
  cardId: string,
  overrides: Partial<CardComps> = {},
): CardComps {
  return {
    cardId,
    isIdentified: true,
    pricingGrade: 'raw',
    sourceStatus: 'available',
    windowStart: '2026-10-12',
    windowEnd: '2027-01-10',
    summaries: {raw: null, g9: null, g10: null},
    suggestedPriceCents: {fixed: null, auction: null},
    comps: [],
    olderComps: [],
    excludedSales: [],
    ...overrides,
  };
}

export function buildComps(
  cardId: string,
  overrides: Partial<CardComps> = {},
): CardComps {
  return buildEmptyComps(cardId, {
    summaries: {raw: buildCompsSummary(), g9: null, g10: null},
    suggestedPriceCents: {fixed: 1850, auction: 1299},
    comps: [buildComp()],
    ...overrides,
  });
}

export function buildGradeComparison(
  overrides: Partial<GradeComparison> = {},
): GradeComparison {
  return {
    sourceStatus: 'available',
    gradingFeeCents: 2500,
    gradingShippingCents: 500,
    raw: {saleCount: 14, medianCents: 2000, gainCents: null},
    g9: {saleCount: 5, medianCents: 4500, gainCents: -500},
    g10: {saleCount: 8, medianCents: 12000, gainCents: 7000},
    verdict: 'pays_only_at_10',
    breakEvenPercent: 7,
    ...overrides,
  };
}
