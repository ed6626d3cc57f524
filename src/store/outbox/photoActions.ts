import {v4 as createUuid} from 'uuid';

import type {Card, CardSide} from '../../api/types';
import type {TemporaryPhoto} from '../../services/types';
import type {AppThunk} from '../types';
import {changeOutbox, type OutboxChange} from './persistence';
import {
  isAwaitingBack,
  isUploadItem,
  type CardPlacement,
  type ItemsByResourceId,
  type OutboxEntry,
  type OutboxItem,
  type PhotoFileNames,
  type UploadPhotosOperation,
} from './types';

function createUploadEntry(
  cardId: string,
  fields: Partial<Omit<UploadPhotosOperation, 'type'>>,
): OutboxEntry {
  return {
    resourceId: cardId,
    operation: {
      type: 'uploadPhotos',
      placement: null,
      photos: {},
      isAwaitingBack: false,
      ...fields,
    },
  };
}

/**
 * Moves `photo` to durable storage, then applies the change that references it.
 * Resolves with the photo's new URI.
 */
function storePhoto(
  photo: TemporaryPhoto,
  planChange: (fileName: string, items: ItemsByResourceId) => OutboxChange,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {deviceServices}) => {
    const fileName = await deviceServices.photoFiles.storePhoto(photo);
    await dispatch(changeOutbox(items => planChange(fileName, items)));
    return deviceServices.photoFiles.getUri(fileName);
  };
}

/** Starts a card. Nothing is sent until `queuePhoto` adds its back. */
export function queueFront(
  cardId: string,
  placement: CardPlacement,
  photo: TemporaryPhoto,
): AppThunk<Promise<string>> {
  return storePhoto(photo, front => ({
    add: [
      createUploadEntry(cardId, {
        placement,
        photos: {front},
        isAwaitingBack: true,
      }),
    ],
  }));
}

/** Adds the back that a card is waiting for, or replaces one of its photos. */
export function queuePhoto(
  cardId: string,
  side: CardSide,
  photo: TemporaryPhoto,
): AppThunk<Promise<string>> {
  return storePhoto(photo, (fileName, itemsByResourceId) => {
    // Neither kind of item can be in flight, so it is safe to rewrite.
    const uploadItems = (itemsByResourceId[cardId] ?? []).filter(isUploadItem);
    const unsentItem = uploadItems.find(
      item => item.rejection || item.operation.isAwaitingBack,
    );
    const entry = createUploadEntry(cardId, {photos: {[side]: fileName}});
    if (!unsentItem) {
      return {add: [entry]};
    }
    const {operation} = unsentItem;
    const updatedOperation = {
      ...operation,
      photos: {...operation.photos, [side]: fileName},
      isAwaitingBack: operation.isAwaitingBack && side !== 'back',
    };
    const updatedItem = {
      ...unsentItem,
      operation: updatedOperation,
      idempotencyKey: createUuid(),
      rejection: null,
    };
    // A later upload, such as a swap, would overwrite the new photo.
    const isLastUpload = unsentItem === uploadItems[uploadItems.length - 1];
    return {update: [updatedItem], add: isLastUpload ? [] : [entry]};
  });
}

/** Makes a paired card wait for a new back. Its front is kept. */
export function reopenBack(card: Card): AppThunk<Promise<void>> {
  const placement = {batchId: card.batchId, scanIndex: card.scanIndex};
  return changeOutbox(itemsByResourceId => ({
    add: itemsByResourceId[card.id]?.some(isAwaitingBack)
      ? []
      : [createUploadEntry(card.id, {placement, isAwaitingBack: true})],
  }));
}

export function getQueuedPhotos(items: OutboxItem[]): PhotoFileNames {
  return items
    .filter(isUploadItem)
    .reduce((photos, {operation}) => ({...photos, ...operation.photos}), {});
}

function createSwapEntry(card: Card, items: OutboxItem[]): OutboxEntry | null {
  const {front, back} = getQueuedPhotos(items);
  if (front && back) {
    return createUploadEntry(card.id, {photos: {front: back, back: front}});
  }
  if (front || back || !card.frontImageKey || !card.backImageKey) {
    return null;
  }
  return {
    resourceId: card.id,
    operation: {type: 'editCard', changes: {frontImageKey: card.backImageKey}},
  };
}

/** Resolves with false when a side is missing, or only one is still uploading. */
export function queueSideSwap(card: Card): AppThunk<Promise<boolean>> {
  return async dispatch => {
    let isQueued = false;
    await dispatch(
      changeOutbox(itemsByResourceId => {
        const entry = createSwapEntry(card, itemsByResourceId[card.id] ?? []);
        isQueued = entry !== null;
        return {add: entry ? [entry] : []};
      }),
    );
    return isQueued;
  };
}
