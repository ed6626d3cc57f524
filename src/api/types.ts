import type * as generated from './generated';

export type {
  Batch,
  CardSort,
  CardStatus,
  InventorySummary,
  InventoryTab,
  User,
} from './generated';

export type Card = generated.GetCardApiResponse;
export type CardList = generated.LookUpCardsApiResponse;
export type CardPage = generated.ListCardsApiResponse;
export type CardChanges = generated.CardEdit;
export type CardSide = generated.ImageSide;
export type BatchChanges = generated.BatchUpdate;

export const CARD_SIDES: readonly CardSide[] = ['front', 'back'];
export const MAX_BATCH_CARD_COUNT = 500;
