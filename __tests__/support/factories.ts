import type {Batch, Card, User} from '../../src/api/types';

export const USER_ID = 'user-1';
export const BATCH_ID = 'batch-1';

const TIMESTAMP = '2026-01-10T15:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'seller@example.com',
    createdAt: TIMESTAMP,
    timeZone: 'America/New_York',
    postalCode: '10001',
    envelopeThresholdCents: 2000,
    envelopeChargeCents: 125,
    groundChargeCents: 499,
    additionalCardChargeCents: 0,
    handlingDays: 1,
    defaultFormat: 'fixed',
    defaultPromoteRate: 4,
    gradingFeeCents: 2500,
    gradingShippingCents: 500,
    marketplaceConnected: false,
    policyIds: {
      fulfillmentEnvelope: null,
      fulfillmentGround: null,
      payment: null,
      return: null,
    },
    ...overrides,
  };
}

export function buildBatch(overrides: Partial<Batch> = {}): Batch {
  return {
    id: BATCH_ID,
    userId: USER_ID,
    createdAt: TIMESTAMP,
    status: 'processing',
    storageLabel: '',
    cardCount: 0,
    unreviewedCount: 0,
    readyCount: 0,
    nextScanIndex: 0,
    valueCents: 0,
    thumbnailUrls: [],
    ...overrides,
  };
}

const TAB_BY_STATUS: Record<Card['status'], Card['tab']> = {
  scanning: 'draft',
  identified: 'draft',
  needs_review: 'draft',
  ready: 'ready',
  publishing: 'ready',
  failed: 'ready',
  listed: 'listed',
  sold: 'sold',
  ended: 'ended',
};

let cardCount = 0;

/** An identified, priced card with a unique id, later in scan order than the last. */
export function buildCard(overrides: Partial<Card> = {}): Card {
  cardCount += 1;
  const id = overrides.id ?? `card-${cardCount}`;
  const status = overrides.status ?? 'identified';
  return {
    id,
    userId: USER_ID,
    batchId: BATCH_ID,
    scanIndex: cardCount - 1,
    version: 1,
    status,
    tab: TAB_BY_STATUS[status],
    statusChangedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    frontImageKey: `${id}/front.jpg`,
    frontImageUrl: `/images/${id}/front.jpg`,
    frontThumbnailUrl: `/images/${id}/front-thumbnail.jpg`,
    backImageKey: `${id}/back.jpg`,
    backImageUrl: `/images/${id}/back.jpg`,
    backThumbnailUrl: `/images/${id}/back-thumbnail.jpg`,
    player: 'Mateo Vargas',
    set: 'Apex Chrome',
    year: 2023,
    parallel: 'Silver',
    cardNumber: '27',
    sport: 'baseball',
    team: '',
    isRookie: false,
    printRun: null,
    gradingCompany: null,
    gradeValue: null,
    certNumber: '',
    condition: 'near_mint',
    confidence: 0.96,
    identificationDetails: null,
    title: '2023 Apex Chrome Mateo Vargas Silver #27 Near Mint',
    format: 'fixed',
    priceCents: 1850,
    suggestedFixedPriceCents: 1850,
    suggestedAuctionPriceCents: 1299,
    suggestedLivePriceCents: null,
    auctionDays: 7,
    shippingMethod: 'envelope',
    promote: false,
    promoteRate: 4,
    bestOffer: false,
    autoDeclineCents: null,
    isIdentityCustom: false,
    isTitleCustom: false,
    isPriceCustom: false,
    isShippingCustom: false,
    compsStatus: 'available',
    medianCents: 1850,
    compCount: 14,
    sku: `FS-${id}`,
    listingId: null,
    offerId: null,
    listingUrl: null,
    listedAt: null,
    soldPriceCents: null,
    listingEndsAt: null,
    listingNotice: null,
    errorMessage: null,
    ...overrides,
  };
}
