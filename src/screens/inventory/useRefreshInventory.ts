import {api} from '../../api/tags';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import {useAppDispatch} from '../../store/hooks';
import {useSalesSync} from '../dashboard/useSalesSync';

/** Pull to refresh: fetches new orders first, so that sold cards have moved. */
export function useRefreshInventory(refetchList: () => Promise<unknown>) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isConnected = useCurrentUser()?.marketplaceConnected ?? false;
  const {syncNow} = useSalesSync();

  return async () => {
    if (isOnline && isConnected) {
      await syncNow();
    }
    dispatch(api.util.invalidateTags(['CardTotals', 'Publishing']));
    await refetchList();
  };
}
