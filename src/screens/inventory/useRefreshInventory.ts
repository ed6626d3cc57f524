import {getErrorCode, getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import {useAppDispatch} from '../../store/hooks';
import {pluralize} from '../../utils/text';

/** Pull to refresh: fetches new orders first, so that sold cards have moved. */
export function useRefreshInventory(refetchList: () => Promise<unknown>) {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const isConnected = useCurrentUser()?.marketplaceConnected ?? false;
  const [syncSales] = api.useSyncSalesMutation();

  return async () => {
    if (isOnline && isConnected) {
      const {data, error} = await syncSales();
      if (data?.newSaleCount) {
        showSnackbar({message: `${pluralize(data.newSaleCount, 'new sale')}.`});
      } else if (error && getErrorCode(error) !== 'reauth') {
        showSnackbar({message: getErrorMessage(error)});
      }
    }
    dispatch(api.util.invalidateTags(['CardTotals', 'Publishing']));
    await refetchList();
  };
}
