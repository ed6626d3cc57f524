import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {Card} from '../api/types';
import {isSessionEndAction} from './sessionSlice';

/** The server's cards by id. null marks a deleted card. */
export type CardsState = Partial<Record<string, Card | null>>;

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: {} as CardsState,
  reducers: {
    cardsReceived(state, action: PayloadAction<Card[]>) {
      const previousState = original(state) ?? {};
      for (const card of action.payload) {
        const cachedCard = previousState[card.id];
        // Responses arrive out of order, and a deleted id is never reused.
        const isStale =
          cachedCard === null || (cachedCard?.version ?? 0) > card.version;
        if (!isStale) {
          // An unchanged card keeps its reference, so its row does not render.
          state[card.id] = copyWithStructuralSharing(cachedCard, card);
        }
      }
    },
    cardsDeleted(state, action: PayloadAction<string[]>) {
      for (const cardId of action.payload) {
        state[cardId] = null;
      }
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionEndAction, () => ({})),
});

export const {cardsReceived, cardsDeleted} = cardsSlice.actions;
