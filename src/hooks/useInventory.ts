import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {cardQueries, type InventoryFilter} from '../api/cardQueries';
import type {InventorySummary} from '../api/types';
import {useDeviceServices} from '../services/DeviceServicesContext';
import {useAppSelector} from '../store/hooks';
import {
  selectInventoryCardIds,
  selectSummaryWithOutbox,
} from '../store/inventorySelectors';
import {getLoadState, type LoadState} from './useCards';

export interface InventoryList extends LoadState {
  /** Render each row with `useCachedCard`. */
  cardIds: string[];
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Set when the latest request failed but earlier pages are still shown. */
  loadMoreError: unknown;
  loadMore(): void;
}

export function useInventoryList(filter: InventoryFilter): InventoryList {
  const {photoFiles} = useDeviceServices();
  const query = cardQueries.useLoadInventoryInfiniteQuery({
    ...filter,
    q: filter.q?.trim() || undefined,
  });
  const pages = query.currentData?.pages;
  const pagedIds = useMemo(
    () => pages?.flatMap(page => page.cardIds) ?? [],
    [pages],
  );
  const cardIds = useAppSelector(
    state => selectInventoryCardIds(state, pagedIds, filter, photoFiles),
    shallowEqual,
  );
  // Every loaded card can leave the tab while later pages still hold cards.
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  const needsNextPage = cardIds.length === 0 && hasNextPage;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [needsNextPage, isFetching, isError, fetchNextPage]);
  const hasData = cardIds.length > 0 || (pages !== undefined && !needsNextPage);
  return {
    ...getLoadState(query, hasData),
    cardIds,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMoreError: hasData && !query.isFetching ? query.error : undefined,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}

/** Each tab's count and value. Without a search, queued writes are included. */
export function useInventorySummary(q = ''): InventorySummary | undefined {
  const {photoFiles} = useDeviceServices();
  const searchText = q.trim();
  const {data} = cardQueries.useGetInventorySummaryQuery({q: searchText});
  return useAppSelector(
    state =>
      data && !searchText
        ? selectSummaryWithOutbox(state, data, photoFiles)
        : data,
    // The summary is rebuilt on each state change, but rarely differs.
    (previous, next) => copyWithStructuralSharing(previous, next) === previous,
  );
}
