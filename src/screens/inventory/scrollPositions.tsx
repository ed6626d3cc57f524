import React, {useRef, useState} from 'react';

import type {InventoryFilter} from '../../api/cardQueries';
import type {InventoryTab} from '../../api/types';
import {useInventoryList} from '../../hooks/useInventory';

type FiltersByTab = Partial<Record<InventoryTab, InventoryFilter>>;

export function getListKey({tab, sort, q}: InventoryFilter): string {
  return JSON.stringify([tab, sort, q]);
}

/** Remembers the offset of the last list that was scrolled in each tab. */
export function useScrollPositions(filter: InventoryFilter) {
  const {tab} = filter;
  const offsetsByTab = useRef<Partial<Record<InventoryTab, number>>>({});
  const [filtersByTab, setFiltersByTab] = useState<FiltersByTab>({});
  const scrolledFilter = filtersByTab[tab];
  const isRemembered =
    scrolledFilter !== undefined &&
    getListKey(scrolledFilter) === getListKey(filter);

  return {
    scrolledFilters: Object.values(filtersByTab),
    initialOffset: isRemembered ? offsetsByTab.current[tab] ?? 0 : 0,
    saveOffset(offset: number) {
      offsetsByTab.current[tab] = offset;
      if (!isRemembered) {
        setFiltersByTab(filters => ({...filters, [tab]: filter}));
      }
    },
  };
}

function ListSubscription({filter}: {filter: InventoryFilter}) {
  useInventoryList(filter);
  return null;
}

/**
 * RTK Query discards an invalidated query that has no subscriber, which would
 * leave a hidden tab without the pages that its offset points into.
 */
export function RetainedLists({filters}: {filters: InventoryFilter[]}) {
  return filters.map(filter => (
    <ListSubscription key={filter.tab} filter={filter} />
  ));
}
