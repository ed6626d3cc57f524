import {useEffect, useState} from 'react';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import {pluralize} from '../../utils/text';

export const SYNC_INTERVAL_MS = 15 * 60 * 1000;

/** Syncs when the app opens, reconnects or resumes, then at each interval. */
export function usePeriodicSalesSync(): void {
  const [syncSales] = api.useSyncSalesMutation();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isConnected = useCurrentUser()?.marketplaceConnected ?? false;
  const canSync = isAppActive && isOnline && isConnected;

  useEffect(() => {
    if (!canSync) {
      return;
    }
    syncSales();
    const timer = setInterval(() => syncSales(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canSync, syncSales]);
}

/** A sync that the seller asks for, which reports its outcome in a snackbar. */
export function useManualSalesSync() {
  const showSnackbar = useSnackbar();
  const [syncSales] = api.useSyncSalesMutation();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    const {data, error} = await syncSales();
    setIsSyncing(false);
    if (data) {
      showSnackbar({
        message:
          data.newSaleCount > 0
            ? `${pluralize(data.newSaleCount, 'new sale')}.`
            : 'No new sales.',
      });
    } else if (getErrorCode(error) !== 'reauth') {
      showSnackbar({message: getErrorMessage(error)});
    }
  }

  return {isSyncing, syncNow};
}
