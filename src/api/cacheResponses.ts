import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {EndpointDefinitions, RootState} from '@reduxjs/toolkit/query';

import {cardsReceived} from '../store/cardsSlice';
import {
  generatedApi,
  type MarketplaceConnection,
  type PublishProgress,
  type User,
} from './generated';
import type {Card} from './types';

// `onQueryStarted` handlers that cache a mutation's response, so that screens
// do not show the previous value until the invalidated query has refetched.
// The mutation's caller reports a failure.

interface MutationLifecycle<Data> {
  dispatch: ThunkDispatch<
    RootState<EndpointDefinitions, string, 'api'>,
    unknown,
    UnknownAction
  >;
  queryFulfilled: Promise<{data: Data}>;
}

function createCacheHandler<Data>(
  createAction: (
    data: Data,
  ) => Parameters<MutationLifecycle<Data>['dispatch']>[0],
) {
  return async (
    _arguments: unknown,
    {dispatch, queryFulfilled}: MutationLifecycle<Data>,
  ): Promise<void> => {
    const response = await queryFulfilled.catch(() => undefined);
    if (response) {
      dispatch(createAction(response.data));
    }
  };
}

const {updateQueryData, upsertQueryEntries} = generatedApi.util;

export const cacheUser = createCacheHandler((user: User) =>
  updateQueryData('getMe', undefined, () => user),
);

export const cacheConnection = createCacheHandler(
  (connection: MarketplaceConnection) =>
    updateQueryData('getMarketplaceConnection', undefined, () => connection),
);

export const cacheCard = createCacheHandler((card: Card) =>
  cardsReceived([card]),
);

export const cachePublishProgress = createCacheHandler(
  (value: PublishProgress) =>
    upsertQueryEntries([
      {endpointName: 'getPublishProgress', arg: undefined, value},
    ]),
);
