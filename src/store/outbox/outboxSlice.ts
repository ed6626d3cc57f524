import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ItemsByResourceId, OutboxItem} from './types';

export interface OutboxState {
  /**
   * The owner of the items. It outlives the session, so that a photo taken as
   * the session expires is still stored for that user.
   */
  userId: string | null;
  itemsByResourceId: ItemsByResourceId;
  lastSequenceNumber: number;
}

const initialState: OutboxState = {
  userId: null,
  itemsByResourceId: {},
  lastSequenceNumber: 0,
};

function removeItem(state: OutboxState, item: OutboxItem): void {
  const remainingItems = (
    state.itemsByResourceId[item.resourceId] ?? []
  ).filter(({sequenceNumber}) => sequenceNumber !== item.sequenceNumber);
  if (remainingItems.length > 0) {
    state.itemsByResourceId[item.resourceId] = remainingItems;
  } else {
    delete state.itemsByResourceId[item.resourceId];
  }
}

function putItem(state: OutboxState, item: OutboxItem): void {
  removeItem(state, item);
  state.itemsByResourceId[item.resourceId] = [
    ...(state.itemsByResourceId[item.resourceId] ?? []),
    item,
  ].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  state.lastSequenceNumber = Math.max(
    state.lastSequenceNumber,
    item.sequenceNumber,
  );
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded(
      _state,
      action: PayloadAction<{userId: string | null; items: OutboxItem[]}>,
    ) {
      const state: OutboxState = {
        userId: action.payload.userId,
        itemsByResourceId: {},
        lastSequenceNumber: 0,
      };
      action.payload.items.forEach(item => putItem(state, item));
      return state;
    },
    outboxChanged(
      state,
      action: PayloadAction<{
        savedItems: OutboxItem[];
        removedItems: OutboxItem[];
      }>,
    ) {
      action.payload.removedItems.forEach(item => removeItem(state, item));
      action.payload.savedItems.forEach(item => putItem(state, item));
    },
  },
});

export const {outboxLoaded, outboxChanged} = outboxSlice.actions;
