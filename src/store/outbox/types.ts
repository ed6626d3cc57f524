import type {BatchChanges, CardChanges, CardSide} from '../../api/types';

/** Durable file names by side. */
export type PhotoFileNames = Partial<Record<CardSide, string>>;

export interface CardPlacement {
  batchId: string;
  scanIndex: number;
}

export interface SaveBatchOperation {
  type: 'saveBatch';
  changes: BatchChanges;
}

/** Creates the card if `placement` is set, then uploads `photos`. */
export interface UploadPhotosOperation {
  type: 'uploadPhotos';
  placement: CardPlacement | null;
  photos: PhotoFileNames;
  /** The operation is not sent while true. */
  isAwaitingBack: boolean;
}

export interface EditCardOperation {
  type: 'editCard';
  changes: CardChanges;
}

export interface DeleteCardOperation {
  type: 'deleteCard';
  /** The operation can be undone, and is not sent, before this epoch time. */
  undoDeadlineMs: number;
}

export type OutboxOperation =
  | SaveBatchOperation
  | UploadPhotosOperation
  | EditCardOperation
  | DeleteCardOperation;

export interface Rejection {
  code: string;
  message: string;
  /** For an upload, the photo that was not accepted. */
  side?: CardSide;
}

export interface OutboxEntry<Operation = OutboxOperation> {
  /** The id of the card or batch that `operation` writes. */
  resourceId: string;
  operation: Operation;
}

export interface OutboxItem<Operation = OutboxOperation>
  extends OutboxEntry<Operation> {
  sequenceNumber: number;
  /** The same for every attempt, and new only when `operation` changes. */
  idempotencyKey: string;
  queuedAt: string;
  /** Set when the server has refused the operation permanently. */
  rejection: Rejection | null;
}

/** Each array is ordered by `sequenceNumber` and is never empty. */
export type ItemsByResourceId = Record<string, OutboxItem[]>;

export function isUploadItem(
  item: OutboxItem,
): item is OutboxItem<UploadPhotosOperation> {
  return item.operation.type === 'uploadPhotos';
}

export function isAwaitingBack(
  item: OutboxItem,
): item is OutboxItem<UploadPhotosOperation> {
  return isUploadItem(item) && item.operation.isAwaitingBack;
}

export function getFileNames(item: OutboxItem): string[] {
  return isUploadItem(item) ? Object.values(item.operation.photos) : [];
}

/** Whether `item` is the card's first capture, and not a retake or a swap. */
export function isCaptureItem(
  item: OutboxItem,
): item is OutboxItem<UploadPhotosOperation & {placement: CardPlacement}> {
  return (
    isUploadItem(item) &&
    item.operation.placement !== null &&
    item.operation.photos.front !== undefined
  );
}

export function isPendingDelete(
  item: OutboxItem,
): item is OutboxItem<DeleteCardOperation> {
  return item.operation.type === 'deleteCard' && !item.rejection;
}
