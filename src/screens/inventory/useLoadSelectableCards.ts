import type {InventoryFilter} from '../../api/cardQueries';
import {listingQueries, MAX_SELECTION_COUNT} from '../../api/listingQueries';
import {useSnackbar} from '../../components';
import type {InventoryList} from '../../hooks/useInventory';
import {formatCount, pluralize} from '../../utils/text';

/** Resolves "all" to card ids, including those on pages that have not loaded. */
export function useLoadSelectableCards(
  filter: InventoryFilter,
  {cardIds, hasMore}: InventoryList,
  totalCount = cardIds.length,
) {
  const showSnackbar = useSnackbar();
  const [loadCards, {isLoading}] =
    listingQueries.useLoadSelectableCardsMutation();

  async function loadSelectableIds(): Promise<string[]> {
    const needsRequest = hasMore && cardIds.length < MAX_SELECTION_COUNT;
    const serverIds = needsRequest ? (await loadCards(filter)).data : [];
    const ids = [...new Set([...cardIds, ...(serverIds ?? [])])].slice(
      0,
      MAX_SELECTION_COUNT,
    );
    if (!serverIds) {
      showSnackbar({
        message: `Chose ${pluralize(
          ids.length,
          'card',
        )}. The rest didn’t load.`,
      });
    } else if (totalCount > MAX_SELECTION_COUNT) {
      showSnackbar({
        message: `Chose the first ${formatCount(
          ids.length,
        )}, the most at one time.`,
      });
    }
    return ids;
  }

  return {loadSelectableIds, isLoading};
}
