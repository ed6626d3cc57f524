import type {CardSort, InventorySummary, InventoryTab} from '../../api/types';
import type {IconName} from '../../components';

interface TabWording {
  label: string;
  /** The singular and plural of what the tab counts. */
  nouns: [string, string];
  empty: {icon: IconName; title: string; message: string};
}

export const TAB_WORDING: Record<InventoryTab, TabWording> = {
  draft: {
    label: 'Draft',
    nouns: ['card to review', 'cards to review'],
    empty: {
      icon: 'line-scan',
      title: 'No drafts',
      message: 'Cards you scan wait here until you’ve checked them.',
    },
  },
  ready: {
    label: 'Ready',
    nouns: ['ready card', 'ready cards'],
    empty: {
      icon: 'check',
      title: 'Nothing ready to publish',
      message: 'Check and save a draft, and it moves here.',
    },
  },
  listed: {
    label: 'Listed',
    nouns: ['live listing', 'live listings'],
    empty: {
      icon: 'storefront-outline',
      title: 'No live listings',
      message: 'Cards you publish to eBay appear here.',
    },
  },
  sold: {
    label: 'Sold',
    nouns: ['card sold', 'cards sold'],
    empty: {
      icon: 'cash',
      title: 'No sales yet',
      message: 'A card moves here as soon as a buyer pays for it.',
    },
  },
  ended: {
    label: 'Ended',
    nouns: ['ended listing', 'ended listings'],
    empty: {
      icon: 'stop-circle-outline',
      title: 'No ended listings',
      message: 'Listings that end without a sale wait here to be relisted.',
    },
  },
};

export const TABS = Object.keys(TAB_WORDING) as InventoryTab[];

export type InventorySort = Exclude<CardSort, 'scan_order'>;

export const SORT_LABELS: Record<InventorySort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  price_high: 'Price: high to low',
  price_low: 'Price: low to high',
  player: 'Player: A to Z',
};

export function findFirstTabWithCards(
  summary: InventorySummary | undefined,
): InventoryTab | undefined {
  return TABS.find(tab => summary?.[tab].count);
}
