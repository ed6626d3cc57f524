import {useState} from 'react';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';
import {pluralize} from '../../utils/text';

/** A sync that the seller asks for, which reports its outcome in a snackbar. */
export function useSalesSync() {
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
