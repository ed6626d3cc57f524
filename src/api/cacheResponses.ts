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

export async function cacheUser(
  _arguments: unknown,
  {dispatch, queryFulfilled}: MutationLifecycle<User>,
): Promise<void> {
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    dispatch(
      generatedApi.util.updateQueryData(
        'getMe',
        undefined,
        () => response.data,
      ),
    );
  }
}

export async function cacheConnection(
  _arguments: unknown,
  {dispatch, queryFulfilled}: MutationLifecycle<MarketplaceConnection>,
): Promise<void> {
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    dispatch(
      generatedApi.util.updateQueryData(
        'getMarketplaceConnection',
        undefined,
        () => response.data,
      ),
    );
  }
}

export async function cacheCard(
  _arguments: unknown,
  {dispatch, queryFulfilled}: MutationLifecycle<Card>,
): Promise<void> {
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    dispatch(cardsReceived([response.data]));
  }
}

export async function cachePublishProgress(
  _arguments: unknown,
  {dispatch, queryFulfilled}: MutationLifecycle<PublishProgress>,
): Promise<void> {
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    dispatch(
      generatedApi.util.upsertQueryEntries([
        {
          endpointName: 'getPublishProgress',
          arg: undefined,
          value: response.data,
        },
      ]),
    );
  }
}
