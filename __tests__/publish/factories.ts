import type {
  ListingDetail,
  ProgressItem,
  PublishBlocker,
  PublishProgress,
} from '../../src/api/generated';
import type {PublishPreview} from '../../src/api/listingQueries';
import type {Card} from '../../src/api/types';
import {buildConnection} from '../connect/factories';
import {buildCard} from '../support';

export const LISTING_URL = 'https://www.ebay.com/itm/110001';

export function buildListedCard(overrides: Partial<Card> = {}): Card {
  return buildCard({
    status: 'listed',
    listingId: '110001',
    listingUrl: LISTING_URL,
    listedAt: new Date().toISOString(),
    ...overrides,
  });
}

export function buildListing(
  overrides: Partial<ListingDetail> = {},
): ListingDetail {
  return {
    state: 'active',
    title: 'The title that went live',
    format: 'fixed',
    priceCents: 1850,
    shippingMethod: 'envelope',
    shippingChargeCents: 125,
    promoteRate: null,
    isPromoted: false,
    url: LISTING_URL,
    listedAt: null,
    endsAt: null,
    endedAt: null,
    checkedAt: null,
    pendingAction: null,
    isAccountConnected: true,
    canRevise: true,
    canEnd: true,
    canRelist: false,
    canForget: false,
    canPromote: true,
    ...overrides,
  };
}

function findBlockers(card: Card): PublishBlocker[] {
  return card.sport
    ? []
    : [{code: 'missing_sport', message: 'eBay needs this card’s sport.'}];
}

/** A connected seller's preview, in which a card without a sport is blocked. */
export function buildPreview(
  cards: Card[],
  overrides: Partial<PublishPreview> = {},
): PublishPreview {
  const publishableCards = cards.filter(card => card.sport);
  const count = publishableCards.length;
  return {
    connection: buildConnection('ready'),
    accountBlocker: null,
    termsVersion: 'terms-1',
    publishableCount: count,
    blockedCount: cards.length - count,
    promotedCount: 0,
    auctionCount: 0,
    askingValueCents: publishableCards.reduce(
      (sum, card) => sum + (card.priceCents ?? 0),
      0,
    ),
    shippingChargeCents: 125 * count,
    estimatedFeeCents: 320 * count,
    estimatedPostageCents: 82 * count,
    estimatedNetCents: 1573 * count,
    shipping: [{method: 'envelope', cardCount: count, policy: null}],
    items: cards.map(card => ({
      card,
      shippingChargeCents: 125,
      estimatedFeeCents: 320,
      estimatedPostageCents: 82,
      estimatedNetCents: 1573,
      blockers: findBlockers(card),
    })),
    ...overrides,
  };
}

/** Each item defaults to a published card, with the id `card-<index>`. */
export function buildProgress(
  ...overrides: Partial<ProgressItem>[]
): PublishProgress {
  const items = overrides.map(
    (override, index): ProgressItem => ({
      cardId: `card-${index}`,
      action: 'publish',
      status: 'succeeded',
      isRunning: false,
      title: `Listing ${index}`,
      priceCents: 1850,
      thumbnailUrl: null,
      listingUrl: LISTING_URL,
      failureCode: null,
      message: null,
      ...override,
    }),
  );
  const countItems = (status: ProgressItem['status']) =>
    items.filter(item => item.status === status).length;
  return {
    items,
    totalCount: items.length,
    pendingCount: countItems('pending'),
    succeededCount: countItems('succeeded'),
    failedCount: countItems('failed'),
  };
}
