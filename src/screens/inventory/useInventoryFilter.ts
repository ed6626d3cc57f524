import {useEffect, useState} from 'react';
import {useDebounce} from 'use-debounce';

import type {InventoryTab} from '../../api/types';
import {useInventorySummary} from '../../hooks/useInventory';
import type {TabScreenProps} from '../../navigation/types';
import {findFirstTabWithCards, TABS, type InventorySort} from './tabs';

const TYPING_DELAY_MS = 250;

/** The tab, search and sort. The tab is a route param, so other screens can set it. */
export function useInventoryFilter({
  navigation,
  route,
}: TabScreenProps<'Inventory'>) {
  const [searchInput, setSearchInput] = useState('');
  const [sort, setSort] = useState<InventorySort>('newest');
  const [searchText] = useDebounce(searchInput.trim(), TYPING_DELAY_MS);
  const summary = useInventorySummary(searchText);
  // A deep link can hold any text.
  const chosenTab = TABS.find(value => value === route.params?.tab);
  const tab = chosenTab ?? findFirstTabWithCards(summary) ?? 'draft';

  // Records the opening tab, so that it stays when its last card leaves.
  const hasSummary = summary !== undefined;
  useEffect(() => {
    if (!chosenTab && hasSummary) {
      navigation.setParams({tab});
    }
  }, [chosenTab, hasSummary, navigation, tab]);

  return {
    filter: {tab, sort, q: searchText},
    summary,
    searchInput,
    setSearchInput,
    setSort,
    setTab: (nextTab: InventoryTab) => navigation.setParams({tab: nextTab}),
  };
}
