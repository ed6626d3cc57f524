import React from 'react';

import {api} from '../../api/tags';
import {IconRowSkeleton, LoadErrorNotice, Screen} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {AccountSettings} from './AccountSettings';
import {ConnectionPanel} from './ConnectionPanel';
import {ListingDefaults} from './ListingDefaults';
import {ShippingSettings} from './ShippingSettings';

export function SettingsScreen() {
  const isOnline = useIsOnline();
  const userQuery = api.useGetMeQuery();
  const connectionQuery = api.useGetMarketplaceConnectionQuery();
  const user = userQuery.data;
  const connection = connectionQuery.data;
  const error = userQuery.error ?? connectionQuery.error;

  function refetchSettings() {
    userQuery.refetch();
    connectionQuery.refetch();
  }

  return (
    <Screen title="Settings">
      {error && (isOnline || !user) && (
        <LoadErrorNotice
          title="Couldn’t load your settings"
          error={error}
          onRetry={refetchSettings}
        />
      )}
      {connection && <ConnectionPanel connection={connection} />}
      {!connection && !error && <IconRowSkeleton rowCount={1} />}
      {user && (
        <>
          <ListingDefaults user={user} />
          <ShippingSettings user={user} policies={connection?.policies ?? []} />
        </>
      )}
      {!user && !error && (
        <>
          <IconRowSkeleton rowCount={3} />
          <IconRowSkeleton rowCount={6} />
        </>
      )}
      <AccountSettings user={user} />
    </Screen>
  );
}
