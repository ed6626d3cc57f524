import {useCallback, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {cardQueries} from '../api/cardQueries';
import type {Batch, BatchChanges} from '../api/types';
import {useDeviceServices} from '../services/DeviceServicesContext';
import {buildBatchView} from '../store/batchView';
import {selectQueuedCardViews} from '../store/cardSelectors';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {queueBatchChanges} from '../store/outbox/cardActions';
import {getLoadState, type LoadState} from './useCards';

function useQueuedBatchData() {
  const {photoFiles} = useDeviceServices();
  return {
    itemsByResourceId: useAppSelector(state => state.outbox.itemsByResourceId),
    localCards: useAppSelector(
      state =>
        selectQueuedCardViews(state, photoFiles).filter(
          card => card.isLocalOnly,
        ),
      shallowEqual,
    ),
  };
}

export interface BatchList extends LoadState {
  /** Newest first, including batches that exist only in the outbox. */
  batches: Batch[];
  hasMore: boolean;
  loadMore(): void;
}

export function useBatches(): BatchList {
  const query = cardQueries.useLoadBatchesInfiniteQuery();
  const {itemsByResourceId, localCards} = useQueuedBatchData();
  const pages = query.currentData?.pages;
  const batches = useMemo(() => {
    const serverBatches = new Map(
      pages?.flatMap(page => page.batches).map(batch => [batch.id, batch]),
    );
    const batchIds = new Set([
      ...serverBatches.keys(),
      ...localCards.map(card => card.batchId),
    ]);
    return [...batchIds]
      .flatMap(
        batchId =>
          buildBatchView(
            serverBatches.get(batchId),
            itemsByResourceId[batchId] ?? [],
            localCards.filter(card => card.batchId === batchId),
          ) ?? [],
      )
      .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
  }, [pages, itemsByResourceId, localCards]);
  return {
    ...getLoadState(query, pages !== undefined || batches.length > 0),
    batches,
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}

/** A batch with its queued label and closing applied. */
export function useBatch(batchId: string): Batch | undefined {
  const {itemsByResourceId, localCards} = useQueuedBatchData();
  // The server creates a batch with its first card.
  const isOnServer = useAppSelector(state =>
    Object.values(state.cards).some(card => card?.batchId === batchId),
  );
  const {currentData} = cardQueries.useGetBatchQuery(
    {batchId},
    {skip: !isOnServer},
  );
  const {listedBatch} = cardQueries.endpoints.loadBatches.useInfiniteQueryState(
    undefined,
    {
      selectFromResult: ({data}) => ({
        listedBatch: data?.pages
          .flatMap(page => page.batches)
          .find(batch => batch.id === batchId),
      }),
    },
  );
  return buildBatchView(
    currentData ?? listedBatch,
    itemsByResourceId[batchId] ?? [],
    localCards.filter(card => card.batchId === batchId),
  );
}

/** Queues a batch's storage label or closing. Rejects only when storage fails. */
export function useSaveBatch() {
  const dispatch = useAppDispatch();
  return useCallback(
    (batchId: string, changes: BatchChanges) =>
      dispatch(queueBatchChanges(batchId, changes)),
    [dispatch],
  );
}
