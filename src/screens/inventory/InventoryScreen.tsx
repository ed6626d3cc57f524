import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_SELECTION_COUNT} from '../../api/listingQueries';
import type {InventoryTab} from '../../api/types';
import {
  CardListSkeleton,
  HeaderAction,
  IconButton,
  LoadError,
  OptionSheet,
  Screen,
  SearchField,
} from '../../components';
import {useInventoryList} from '../../hooks/useInventory';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {TabScreenProps} from '../../navigation/types';
import {spacing, useLayoutSize} from '../../theme';
import {toOptions} from '../../utils/cardLabels';
import {formatCount} from '../../utils/text';
import {ToShipEntry} from '../dashboard/ToShipEntry';
import {ProgressBanner} from '../publish/ProgressBanner';
import {CardList} from './CardList';
import {EmptyInventory} from './EmptyInventory';
import {InventoryTabs} from './InventoryTabs';
import {MarkdownSheet} from './MarkdownSheet';
import {getListKey, RetainedLists, useScrollPositions} from './scrollPositions';
import {SelectionBar} from './SelectionBar';
import {SORT_LABELS} from './tabs';
import {TabTotals} from './TabTotals';
import {useInventoryFilter} from './useInventoryFilter';
import {useInventorySelection} from './useInventorySelection';
import {useLoadSelectableCards} from './useLoadSelectableCards';
import {useRefreshInventory} from './useRefreshInventory';

const MAX_SEARCH_LENGTH = 100;

export function InventoryScreen(props: TabScreenProps<'Inventory'>) {
  const {navigation} = props;
  const isOnline = useIsOnline();
  const {isLargeText} = useLayoutSize();
  const {filter, summary, searchInput, setSearchInput, setSort, setTab} =
    useInventoryFilter(props);
  const {tab, sort, q: searchText} = filter;
  const totals = summary?.[tab];
  const list = useInventoryList(filter);
  const refreshInventory = useRefreshInventory(list.refetch);
  const {selectedIds, toggleCard, selectCards, stopSelecting} =
    useInventorySelection();
  const {loadSelectableIds, isLoading: isLoadingAll} = useLoadSelectableCards(
    filter,
    list,
    totals?.count,
  );
  const [openSheet, setOpenSheet] = useState<'sort' | 'markdown'>();
  const closeSheet = () => setOpenSheet(undefined);
  const {scrolledFilters, initialOffset, saveOffset} =
    useScrollPositions(filter);
  const hasCards = list.cardIds.length > 0;
  const hasBulkActions = tab !== 'sold';

  function changeTab(nextTab: InventoryTab) {
    stopSelecting();
    setTab(nextTab);
  }

  const publishAll = async () =>
    navigation.navigate('PublishConfirm', {cardIds: await loadSelectableIds()});
  async function reviewAll() {
    const reviewCardIds = await loadSelectableIds();
    navigation.navigate('CardDetail', {
      cardId: reviewCardIds[0],
      reviewCardIds,
    });
  }
  const isBusy = !hasCards || isLoadingAll;
  const disabled = isBusy || !isOnline;
  const shortcutsByTab = {
    draft: {label: 'Review all', onPress: reviewAll, disabled: isBusy},
    ready: {label: 'Publish all', onPress: publishAll, disabled},
    listed: {
      label: 'Mark down',
      onPress: () => setOpenSheet('markdown'),
      disabled,
    },
    sold: undefined,
    ended: {label: 'Relist all', onPress: publishAll, disabled},
  };
  const shortcut = selectedIds || searchText ? undefined : shortcutsByTab[tab];

  function renderHeaderActions() {
    if (!selectedIds) {
      return (
        <>
          {hasBulkActions && hasCards && (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label="Select cards"
              onPress={() => selectCards([])}
            />
          )}
          <IconButton
            icon="sort"
            label={`Sort: ${SORT_LABELS[sort]}`}
            color={sort === 'newest' ? 'text' : 'primary'}
            onPress={() => setOpenSheet('sort')}
          />
        </>
      );
    }
    const isAllSelected =
      selectedIds.size >= MAX_SELECTION_COUNT ||
      list.cardIds.every(id => selectedIds.has(id));
    return isAllSelected ? (
      <HeaderAction label="Deselect all" onPress={() => selectCards([])} />
    ) : (
      <HeaderAction
        label="Select all"
        isLoading={isLoadingAll}
        onPress={async () => selectCards(await loadSelectableIds())}
      />
    );
  }

  function renderPlaceholder() {
    if (list.isLoading) {
      return <CardListSkeleton />;
    }
    return list.error ? (
      <LoadError
        title="Couldn’t load your cards"
        error={list.error}
        onRetry={refreshInventory}
      />
    ) : (
      <EmptyInventory
        tab={tab}
        searchText={searchText}
        summary={summary}
        onChangeTab={changeTab}
        onClearSearch={() => setSearchInput('')}
      />
    );
  }

  return (
    <Screen
      title={
        selectedIds ? `${formatCount(selectedIds.size)} selected` : 'Inventory'
      }
      isScrollable={false}
      headerLeft={
        selectedIds && (
          <IconButton
            icon="close"
            label="Stop selecting"
            onPress={stopSelecting}
          />
        )
      }
      headerRight={renderHeaderActions()}
      footer={
        selectedIds && (
          <SelectionBar
            tab={tab}
            cardIds={[...selectedIds]}
            onDone={stopSelecting}
          />
        )
      }>
      <View style={styles.search}>
        <SearchField
          label="Search inventory"
          placeholder={isLargeText ? 'Search' : 'Player, set or number'}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchInput}
          onChangeText={setSearchInput}
        />
      </View>
      <InventoryTabs tab={tab} summary={summary} onChange={changeTab} />
      <RetainedLists filters={scrolledFilters} />
      <CardList
        key={getListKey(filter)}
        list={list}
        selectedIds={selectedIds}
        onToggle={hasBulkActions ? toggleCard : undefined}
        onRefresh={refreshInventory}
        initialOffset={initialOffset}
        onOffsetChange={saveOffset}
        placeholder={renderPlaceholder()}
        header={
          <View style={!hasCards && !list.isLoading && styles.emptyHeader}>
            <ProgressBanner style={styles.banner} />
            {tab === 'sold' && <ToShipEntry style={styles.banner} />}
            {(list.isLoading || (hasCards && totals)) && (
              <TabTotals
                tab={tab}
                totals={totals}
                isSearching={searchText !== ''}
                action={shortcut}
              />
            )}
          </View>
        }
      />
      <OptionSheet
        isVisible={openSheet === 'sort'}
        title="Sort by"
        options={toOptions(SORT_LABELS)}
        value={sort}
        onChange={setSort}
        onDismiss={closeSheet}
      />
      {openSheet === 'markdown' && <MarkdownSheet onDismiss={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, marginBottom: spacing.xs},
  emptyHeader: {paddingBottom: spacing.lg},
  banner: {marginTop: spacing.sm},
});
