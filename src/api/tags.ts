import {
  cacheCard,
  cacheConnection,
  cachePublishProgress,
  cacheUser,
} from './cacheResponses';
import {generatedApi, type InventoryTab} from './generated';

/**
 * - `Card`: the queries that fill the card cache; for a change to unknown cards
 * - `CardList`: lists whose members or order depend on card fields; see `getListTag`
 * - `CardTotals`: anything else computed from cards, such as counts and batches
 * - `Comps`: with a card's id, or without one for every card
 * - `User`: the profile and the marketplace connection
 */
export const TAG_TYPES = [
  'Card',
  'CardList',
  'CardTotals',
  'Comps',
  'User',
  'Publishing',
  'Sales',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/** Without `id`, a tag matches every query that provides its type. */
export interface Tag {
  type: TagType;
  id?: string;
}

/** What each live-update topic invalidates. See `store/refresher.ts` for ids. */
export const TAGS_BY_TOPIC: Partial<Record<string, TagType[]>> = {
  cards: ['Card', 'CardTotals'],
  comps: ['Comps'],
  me: ['User'],
  publishing: ['Publishing'],
  sales: ['Sales'],
};

/**
 * Narrows `CardList` to one tab's lists. All of them depend on `status`: which
 * cards entered the tab, and when. Only some depend on `content`: titles,
 * players and prices.
 */
export function getListTag(
  tab: InventoryTab,
  dependency: 'status' | 'content',
) {
  return {type: 'CardList' as const, id: `${tab}/${dependency}`};
}

function provideCardComps(
  _result: unknown,
  _error: unknown,
  {cardId}: {cardId: string},
) {
  return [{type: 'Comps' as const, id: cardId}];
}

const connectionChange = {
  invalidatesTags: ['User' as const],
  onQueryStarted: cacheConnection,
};

const listingChange = {
  invalidatesTags: ['CardList' as const, 'CardTotals' as const],
  onQueryStarted: cacheCard,
};

const progressChange = {
  invalidatesTags: ['Publishing' as const],
  onQueryStarted: cachePublishProgress,
};

/** Adds cache tags to the generated endpoints in place, so their hooks use them. */
export const api = generatedApi.enhanceEndpoints({
  addTagTypes: TAG_TYPES,
  endpoints: {
    getMe: {providesTags: ['User']},
    updateMe: {invalidatesTags: ['User', 'Sales'], onQueryStarted: cacheUser},
    getMarketplaceConnection: {providesTags: ['User']},
    completeMarketplaceAuthorization: connectionChange,
    retryMarketplaceSetup: connectionChange,
    chooseMarketplacePolicy: connectionChange,
    disconnectMarketplace: connectionChange,
    syncSales: {invalidatesTags: ['Sales']},
    setSalePostage: {invalidatesTags: ['Sales']},
    getDashboard: {providesTags: ['Sales']},
    getSale: {providesTags: ['Sales']},
    listSales: {providesTags: ['Sales']},
    listOrdersToShip: {providesTags: ['Sales']},
    getExportSummary: {providesTags: ['Sales']},
    getComps: {providesTags: provideCardComps},
    getGradeComparison: {providesTags: provideCardComps},
    getNetEstimate: {providesTags: ['User']},
    listSaleImports: {providesTags: ['Comps']},
    saveSaleImport: {invalidatesTags: ['Comps']},
    deleteSaleImport: {invalidatesTags: ['Comps']},
    deleteAddedSale: {invalidatesTags: ['Comps']},
    getPublishProgress: {providesTags: ['Publishing']},
    publishCards: progressChange,
    stopPublishing: progressChange,
    dismissPublishResults: {invalidatesTags: ['Publishing']},
    reviseListings: {invalidatesTags: ['Publishing']},
    endListings: {invalidatesTags: ['Publishing']},
    reopenCards: {invalidatesTags: ['CardList', 'CardTotals']},
    deleteCard: {invalidatesTags: ['CardTotals', 'Publishing']},
    getListing: {providesTags: ['CardTotals', 'Publishing', 'User']},
    reviseListing: listingChange,
    promoteListing: listingChange,
    endListing: listingChange,
    forgetListing: listingChange,
    getBatch: {providesTags: ['CardTotals']},
    getInventorySummary: {providesTags: ['CardTotals']},
  },
});
