import type {FetchArgs} from '@reduxjs/toolkit/query';

import {getErrorCode, type ApiError} from '../../api/errors';
import {sendRequest} from '../../api/sendRequest';
import {
  CARD_SIDES,
  type Batch,
  type Card,
  type CardSide,
} from '../../api/types';
import type {PhotoFileService} from '../../services/types';
import {cacheSavedBatch} from '../cacheSavedBatch';
import type {Refresher} from '../refresher';
import type {AppDispatch} from '../types';
import {
  isCaptureItem,
  type OutboxItem,
  type UploadPhotosOperation,
} from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface SendContext {
  dispatch: AppDispatch;
  photoFiles: PhotoFileService;
  refresher: Refresher;
  signal: AbortSignal;
}

interface ItemContext extends SendContext {
  item: OutboxItem;
}

/**
 * The key stops a timed-out attempt that arrives late from undoing later items.
 * It includes the URL, because one item can send several requests.
 */
function sendItemRequest<Response>(
  {dispatch, signal, item}: ItemContext,
  request: FetchArgs,
): Promise<Response> {
  const headers = {'Idempotency-Key': item.idempotencyKey + request.url};
  return dispatch(sendRequest<Response>({...request, headers}, signal));
}

async function sendCardRequest(
  context: ItemContext,
  request: FetchArgs,
): Promise<Card> {
  const card = await sendItemRequest<Card>(context, request);
  context.refresher.applyChangedCards([card]);
  return card;
}

/** Has changed photos read again, unless that would replace the seller's corrections. */
async function identifyAgain(context: ItemContext, card: Card): Promise<void> {
  const isUnreviewed =
    card.status === 'identified' || card.status === 'needs_review';
  if (isUnreviewed && !card.isIdentityCustom) {
    await sendCardRequest(context, {
      url: `/cards/${card.id}/identify`,
      method: 'POST',
    });
  }
}

async function uploadPhoto(
  context: ItemContext,
  cardId: string,
  side: CardSide,
  fileName: string,
): Promise<Card> {
  // A missing file would fail like a lost connection and be retried for ever.
  if (!(await context.photoFiles.hasFile(fileName))) {
    throw {
      status: 400,
      code: 'photo_missing',
      message: `The photo of the ${side} is no longer on this phone. Take it again.`,
      fields: {},
    } satisfies ApiError;
  }
  return sendCardRequest(context, {
    url: `/cards/${cardId}/images/${side}`,
    method: 'PUT',
    body: context.photoFiles.createUploadForm('image', fileName),
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

async function uploadPhotos(
  context: ItemContext,
  {placement, photos}: UploadPhotosOperation,
  uploadedSides: Set<CardSide>,
): Promise<void> {
  const {item} = context;
  const url = `/cards/${item.resourceId}`;
  let card = await sendCardRequest(
    context,
    placement ? {url, method: 'PUT', body: placement} : {url},
  );
  for (const side of CARD_SIDES) {
    const fileName = photos[side];
    if (fileName && !uploadedSides.has(side)) {
      card = await uploadPhoto(context, card.id, side, fileName);
      uploadedSides.add(side);
    }
  }
  if (!isCaptureItem(item)) {
    await identifyAgain(context, card);
  }
}

async function sendOperation(
  context: ItemContext,
  uploadedSides: Set<CardSide>,
): Promise<void> {
  const {dispatch, refresher, item} = context;
  const {resourceId, operation} = item;
  switch (operation.type) {
    case 'saveBatch': {
      const url = `/batches/${resourceId}`;
      const request = {url, method: 'PUT', body: operation.changes};
      dispatch(cacheSavedBatch(await sendItemRequest<Batch>(context, request)));
      return refresher.invalidateTags(['CardTotals']);
    }
    case 'uploadPhotos':
      return uploadPhotos(context, operation, uploadedSides);
    case 'editCard': {
      const card = await sendCardRequest(context, {
        url: `/cards/${resourceId}`,
        method: 'PATCH',
        body: operation.changes,
      });
      return operation.changes.frontImageKey
        ? identifyAgain(context, card)
        : undefined;
    }
    case 'deleteCard': {
      const url = `/cards/${resourceId}`;
      const request = {url, method: 'DELETE', params: {draftOnly: true}};
      await sendItemRequest(context, request);
      return refresher.applyDeletedCards([resourceId]);
    }
  }
}

/**
 * Sends one item, and rejects with the failure. Every request is idempotent.
 * `uploadedSides` is updated as photos arrive, so that a retry skips them.
 */
export async function sendItem(
  context: SendContext,
  item: OutboxItem,
  uploadedSides: Set<CardSide>,
): Promise<{isCardDeleted: boolean}> {
  try {
    await sendOperation({...context, item}, uploadedSides);
    return {isCardDeleted: item.operation.type === 'deleteCard'};
  } catch (error) {
    const code = getErrorCode(error);
    const isDeleteOfMissingCard =
      code === 'not_found' && item.operation.type === 'deleteCard';
    if (code !== 'card_deleted' && !isDeleteOfMissingCard) {
      throw error;
    }
    context.refresher.applyDeletedCards([item.resourceId]);
    return {isCardDeleted: true};
  }
}
