import {useMemo} from 'react';

import type {Card, CardChanges, CardSide} from '../api/types';
import type {TemporaryPhoto} from '../services/types';
import {useAppDispatch} from '../store/hooks';
import {
  queueCardDeletes,
  queueCardEdits,
  undoCardDeletes,
  UNDO_WINDOW_MS,
  type CardEditRequest,
} from '../store/outbox/cardActions';
import {queuePhoto, queueSideSwap} from '../store/outbox/photoActions';

/**
 * Queues writes to draft cards. Each promise resolves once the write is stored
 * on the phone, and rejects only when storage fails. The object is stable.
 */
export function useCardActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      editCard: (cardId: string, changes: CardChanges) =>
        dispatch(queueCardEdits([{cardId, changes}])),
      editCards: (edits: CardEditRequest[]) => dispatch(queueCardEdits(edits)),
      /** The cards disappear at once. `undo` resolves with false when too late. */
      async deleteCards(cardIds: string[]) {
        await dispatch(queueCardDeletes(cardIds, UNDO_WINDOW_MS));
        return {undo: () => dispatch(undoCardDeletes(cardIds))};
      },
      replacePhoto: (cardId: string, side: CardSide, photo: TemporaryPhoto) =>
        dispatch(queuePhoto(cardId, side, photo)),
      /** Resolves with false when a side is missing, or only one is still uploading. */
      swapSides: (card: Card) => dispatch(queueSideSwap(card)),
    }),
    [dispatch],
  );
}
