import {v4 as createUuid} from 'uuid';

import {readJsonByPrefix, removeByPrefix} from '../jsonStorage';
import {getOutboxKeyPrefix, OUTBOX_KEY_PREFIX} from '../storageKeys';
import type {AppThunk} from '../types';
import {outboxChanged, outboxLoaded} from './outboxSlice';
import {
  getFileNames,
  type ItemsByResourceId,
  type OutboxEntry,
  type OutboxItem,
} from './types';

export interface OutboxChange {
  add?: OutboxEntry[];
  update?: OutboxItem[];
  remove?: OutboxItem[];
}

/**
 * The only way to change the outbox. Each item has its own storage key and is
 * written before the state changes, so whatever a screen shows survives a
 * crash. Rejects when storage fails.
 */
export function changeOutbox(
  planChange: (itemsByResourceId: ItemsByResourceId) => OutboxChange,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {deviceServices, outboxLock}) =>
    outboxLock(async () => {
      const {storage, photoFiles} = deviceServices;
      const {userId, itemsByResourceId, lastSequenceNumber} = getState().outbox;
      if (userId === null) {
        throw new Error('changeOutbox requires a loaded outbox');
      }
      const getKey = (item: OutboxItem) =>
        getOutboxKeyPrefix(userId) + item.sequenceNumber;

      const {
        add = [],
        update = [],
        remove = [],
      } = planChange(itemsByResourceId);
      const addedItems = add.map((entry, index) => ({
        ...entry,
        sequenceNumber: lastSequenceNumber + index + 1,
        idempotencyKey: createUuid(),
        queuedAt: new Date().toISOString(),
        rejection: null,
      }));

      const savedItems: OutboxItem[] = [];
      const removedItems: OutboxItem[] = [];
      try {
        for (const item of [...update, ...addedItems]) {
          await storage.setItem(getKey(item), JSON.stringify(item));
          savedItems.push(item);
        }
        for (const item of remove) {
          await storage.removeItem(getKey(item));
          removedItems.push(item);
        }
      } finally {
        // After a partial failure, the state still equals what is stored.
        dispatch(outboxChanged({savedItems, removedItems}));
      }

      const unusedFileNames = removedItems.flatMap(item => {
        const usedFileNames = (
          getState().outbox.itemsByResourceId[item.resourceId] ?? []
        ).flatMap(getFileNames);
        return getFileNames(item).filter(name => !usedFileNames.includes(name));
      });
      // A file that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled(unusedFileNames.map(photoFiles.deleteFile));
    });
}

export function loadOutbox(userId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {deviceServices, outboxLock}) =>
    outboxLock(async () => {
      const items = await readJsonByPrefix<OutboxItem>(
        deviceServices.storage,
        getOutboxKeyPrefix(userId),
      );
      dispatch(outboxLoaded({userId, items}));
    });
}

export function eraseOutbox(userId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {deviceServices, outboxLock}) =>
    outboxLock(async () => {
      await removeByPrefix(deviceServices.storage, getOutboxKeyPrefix(userId));
      dispatch(outboxLoaded({userId: null, items: []}));
    });
}

/**
 * Deletes the photos that no user's outbox references. Must not run while the
 * camera is open, because a photo is stored before its item.
 */
export function deleteOrphanedPhotos(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {deviceServices, outboxLock}) =>
    outboxLock(async () => {
      const {storage, photoFiles} = deviceServices;
      const items = await readJsonByPrefix<OutboxItem>(
        storage,
        OUTBOX_KEY_PREFIX,
      );
      const usedFileNames = new Set(items.flatMap(getFileNames));
      const orphanedFileNames = (await photoFiles.listFileNames()).filter(
        fileName => !usedFileNames.has(fileName),
      );
      await Promise.allSettled(orphanedFileNames.map(photoFiles.deleteFile));
    });
}
