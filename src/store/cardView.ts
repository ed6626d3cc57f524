import {CARD_SIDES, type Card, type CardChanges} from '../api/types';
import {
  buildTitle,
  changesPricedIdentity,
  chooseShippingMethod,
  ENVELOPE_CAP_CENTS,
} from '../utils/draftRules';
import {createLocalCard} from './localCard';
import {getQueuedPhotos} from './outbox/photoActions';
import {
  isAwaitingBack,
  isPendingDelete,
  isUploadItem,
  type OutboxItem,
} from './outbox/types';

/** A card as the seller sees it: the server's copy with the outbox applied. */
export interface CardView extends Card {
  /** True until the server has created the card. */
  isLocalOnly: boolean;
  /** A card with queued writes cannot be published. */
  hasQueuedWrites: boolean;
  hasQueuedPhotos: boolean;
  /** True from the capture of the front to the capture of the back. */
  isAwaitingBack: boolean;
  /** The oldest write that the server refused; see `useRejectedItemActions`. */
  rejectedItem: OutboxItem | null;
}

const EDITABLE_STATUSES: readonly Card['status'][] = [
  'scanning',
  'identified',
  'needs_review',
  'ready',
  'failed',
];

export function isCardEditable(card: Card): boolean {
  return EDITABLE_STATUSES.includes(card.status);
}

function swapSides(card: Card): Card {
  return {
    ...card,
    frontImageKey: card.backImageKey,
    frontImageUrl: card.backImageUrl,
    frontThumbnailUrl: card.backThumbnailUrl,
    backImageKey: card.frontImageKey,
    backImageUrl: card.frontImageUrl,
    backThumbnailUrl: card.frontThumbnailUrl,
  };
}

/** Derives the fields that the seller has not set, as the server will. */
function deriveDraft(card: Card, envelopeThresholdCents: number): Card {
  const suggestedPriceCents =
    card.format === 'auction'
      ? card.suggestedAuctionPriceCents
      : card.suggestedFixedPriceCents;
  const pricedCard = {
    ...card,
    priceCents: card.isPriceCustom ? card.priceCents : suggestedPriceCents,
  };
  return {
    ...pricedCard,
    title: card.isTitleCustom ? card.title : buildTitle(card),
    shippingMethod: card.isShippingCustom
      ? card.shippingMethod
      : chooseShippingMethod(pricedCard, envelopeThresholdCents),
  };
}

/** The server discards the comps of a card whose identity is corrected. */
const NO_COMPS = {
  compsStatus: 'pending',
  medianCents: null,
  compCount: 0,
  suggestedFixedPriceCents: null,
  suggestedAuctionPriceCents: null,
} as const;

function applyChanges(card: Card, changes: CardChanges): Card {
  const {
    markReady,
    frontImageKey,
    title,
    priceCents,
    shippingMethod,
    ...plainChanges
  } = changes;
  const isSwapped = frontImageKey && frontImageKey === card.backImageKey;
  const editedCard = {
    ...(isSwapped ? swapSides(card) : card),
    ...plainChanges,
    ...(changesPricedIdentity(card, changes) && NO_COMPS),
  };
  // null returns a field to its derived value.
  if (title !== undefined) {
    editedCard.isTitleCustom = title !== null;
    editedCard.title = title ?? card.title;
  }
  if (shippingMethod !== undefined) {
    editedCard.isShippingCustom = shippingMethod !== null;
    editedCard.shippingMethod = shippingMethod ?? card.shippingMethod;
  }
  if (priceCents !== undefined) {
    editedCard.isPriceCustom = priceCents !== null;
    editedCard.priceCents = priceCents;
  }
  return markReady
    ? {...editedCard, status: 'ready', tab: 'ready', errorMessage: null}
    : editedCard;
}

function applyItems(
  baseCard: Card,
  items: OutboxItem[],
  getPhotoUri: (fileName: string) => string,
  envelopeThresholdCents: number,
): Card {
  // The server refuses queued writes to a card that has since been published.
  if (!isCardEditable(baseCard)) {
    return baseCard;
  }
  let card = {...baseCard};
  for (const {operation, rejection} of items) {
    if (operation.type === 'editCard' && !rejection) {
      card = deriveDraft(
        applyChanges(card, operation.changes),
        envelopeThresholdCents,
      );
    }
  }
  const photos = getQueuedPhotos(items);
  for (const side of CARD_SIDES) {
    const fileName = photos[side];
    if (fileName) {
      card[`${side}ImageUrl`] = getPhotoUri(fileName);
      card[`${side}ThumbnailUrl`] = getPhotoUri(fileName);
    }
  }
  return card;
}

/** Returns undefined for a card that is unknown, deleted or queued for deletion. */
export function buildCardView(
  serverCard: Card | null | undefined,
  items: OutboxItem[],
  getPhotoUri: (fileName: string) => string,
  envelopeThresholdCents = ENVELOPE_CAP_CENTS,
): CardView | undefined {
  const uploadItems = items.filter(isUploadItem);
  const baseCard = serverCard ?? createLocalCard(uploadItems);
  if (!baseCard || items.some(isPendingDelete)) {
    return undefined;
  }
  return {
    ...applyItems(baseCard, items, getPhotoUri, envelopeThresholdCents),
    isLocalOnly: !serverCard,
    hasQueuedWrites: items.some(item => !item.rejection),
    hasQueuedPhotos: uploadItems.some(item => !item.rejection),
    isAwaitingBack: items.some(isAwaitingBack),
    rejectedItem: items.find(item => item.rejection) ?? null,
  };
}
