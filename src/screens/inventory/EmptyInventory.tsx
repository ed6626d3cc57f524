import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {InventorySummary, InventoryTab} from '../../api/types';
import {EmptyState, type Action} from '../../components';
import {pluralize} from '../../utils/text';
import {findFirstTabWithCards, TAB_WORDING, TABS} from './tabs';

/** The tabs whose cards can fill each tab, nearest first. */
const SOURCE_TABS: Record<InventoryTab, InventoryTab[]> = {
  draft: [],
  ready: ['draft'],
  listed: ['ready', 'ended', 'draft'],
  sold: ['listed', 'ready', 'draft'],
  ended: ['listed', 'ready', 'draft'],
};

type EmptyInventoryProps = {
  tab: InventoryTab;
  searchText: string;
  summary: InventorySummary | undefined;
  onChangeTab: (tab: InventoryTab) => void;
  onClearSearch: () => void;
};

export function EmptyInventory({
  tab,
  searchText,
  summary,
  onChangeTab,
  onClearSearch,
}: EmptyInventoryProps) {
  const navigation = useNavigation();
  const otherTab = TABS.find(value => value !== tab && summary?.[value].count);

  if (searchText) {
    const action: Action =
      summary && otherTab
        ? {
            label: `Show ${pluralize(summary[otherTab].count, 'card')} in ${
              TAB_WORDING[otherTab].label
            }`,
            onPress: () => onChangeTab(otherTab),
          }
        : {label: 'Clear search', onPress: onClearSearch};
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={
          otherTab ? `No matches in ${TAB_WORDING[tab].label}` : 'No matches'
        }
        message={`Nothing here matches “${searchText}”.`}
        action={action}
      />
    );
  }

  const scanAction = {
    label: 'Scan cards',
    onPress: () => navigation.navigate('Camera'),
  };
  if (summary && !findFirstTabWithCards(summary)) {
    return (
      <EmptyState
        icon="line-scan"
        title="No cards yet"
        message="Scan a stack and follow each card here, from draft to sold."
        action={scanAction}
      />
    );
  }
  const sourceTab = SOURCE_TABS[tab].find(value => summary?.[value].count);
  return (
    <EmptyState
      {...TAB_WORDING[tab].empty}
      action={
        sourceTab
          ? {
              label: `Go to ${TAB_WORDING[sourceTab].label}`,
              onPress: () => onChangeTab(sourceTab),
            }
          : scanAction
      }
    />
  );
}
