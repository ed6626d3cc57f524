import type {Card} from '../api/types';
import type {OutboxItem, UploadPhotosOperation} from './outbox/types';

/** Builds the card that a queued capture will create, or undefined without one. */
export function createLocalCard(
  uploadItems: OutboxItem<UploadPhotosOperation>[],
): Card | undefined {
  const item = uploadItems.find(({operation}) => operation.placement);
  if (!item?.operation.placement) {
    return undefined;
  }
  return {
    ...item.operation.placement,
    id: item.resourceId,
    userId: '',
    version: 0,
    status: 'scanning',
    tab: 'draft',
    statusChangedAt: item.queuedAt,
    updatedAt: item.queuedAt,
    frontImageKey: null,
    frontImageUrl: null,
    frontThumbnailUrl: null,
    backImageKey: null,
    backImageUrl: null,
    backThumbnailUrl: null,
    player: '',
    set: '',
    year: null,
    parallel: '',
    cardNumber: '',
    sport: null,
    team: '',
    isRookie: false,
    printRun: null,
    gradingCompany: null,
    gradeValue: null,
    certNumber: '',
    condition: 'near_mint',
    confidence: null,
    identificationDetails: null,
    title: '',
    format: 'fixed',
    priceCents: null,
    suggestedFixedPriceCents: null,
    suggestedAuctionPriceCents: null,
    suggestedLivePriceCents: null,
    auctionDays: 7,
    shippingMethod: 'envelope',
    promote: false,
    promoteRate: 4,
    bestOffer: false,
    autoDeclineCents: null,
    isTitleCustom: false,
    isPriceCustom: false,
    isShippingCustom: false,
    compsStatus: 'pending',
    medianCents: null,
    compCount: 0,
    sku: '',
    listingId: null,
    offerId: null,
    listingUrl: null,
    listedAt: null,
    listingEndsAt: null,
    listingNotice: null,
    errorMessage: null,
  };
}
