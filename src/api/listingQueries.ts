import {cardsReceived} from '../store/cardsSlice';
import {buildCardPageRequest, type InventoryFilter} from './cardQueries';
import type {
  CardVersion,
  MarkdownPreview,
  MarkdownRule,
  PreviewPublishApiResponse,
  PublishSelection,
} from './generated';
import {api, getListTag} from './tags';
import {MAX_BATCH_CARD_COUNT, type CardPage} from './types';

export type PublishPreview = PreviewPublishApiResponse;
export type PreviewItem = PublishPreview['items'][number];

/** The server's limit for one publish request. */
export const MAX_SELECTION_COUNT = MAX_BATCH_CARD_COUNT;

/** The previews are POST requests that change nothing, so they are queries here. */
export const listingQueries = api.injectEndpoints({
  endpoints: build => ({
    // The versions are part of the cache key, so a changed card starts a request.
    loadPublishPreview: build.query<PublishPreview, CardVersion[]>({
      query: cards => ({
        url: '/listings/preview',
        method: 'POST',
        body: {
          cardIds: cards.map(card => card.cardId),
        } satisfies PublishSelection,
      }),
      providesTags: ['Card', 'User'],
      keepUnusedDataFor: 0,
    }),

    loadMarkdownPreview: build.query<MarkdownPreview, MarkdownRule>({
      query: body => ({
        url: '/listings/markdown/preview',
        method: 'POST',
        body,
      }),
      providesTags: [
        getListTag('listed', 'status'),
        getListTag('listed', 'content'),
      ],
      keepUnusedDataFor: 0,
    }),

    /** Caches the filter's first `MAX_SELECTION_COUNT` cards and returns their ids. */
    loadSelectableCards: build.mutation<string[], InventoryFilter>({
      async queryFn(filter, {dispatch}, _options, baseQuery) {
        const {data, error} = await baseQuery(
          buildCardPageRequest({...filter, limit: MAX_SELECTION_COUNT}),
        );
        if (error) {
          return {error};
        }
        const {cards} = data as CardPage;
        dispatch(cardsReceived(cards));
        return {data: cards.map(card => card.id)};
      },
    }),
  }),
});
