import {useState} from 'react';

import {isApiError} from '../../api/errors';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {DateRange} from './exportRanges';

// Excel needs the mark to read UTF-8, and decoding the response may drop it.
const BYTE_ORDER_MARK = '\ufeff';
const SHARE_ERROR =
  'The file couldn’t be shared. Check that your phone has free space.';

export function useCsvExport() {
  const {documents} = useDeviceServices();
  const showSnackbar = useSnackbar();
  const [fetchCsv] = api.useLazyExportSalesQuery();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportCsv(range: DateRange, fileName: string) {
    setIsExporting(true);
    setErrorMessage(undefined);
    try {
      const csv = await fetchCsv(range).unwrap();
      const text = csv.startsWith(BYTE_ORDER_MARK)
        ? csv
        : BYTE_ORDER_MARK + csv;
      if (await documents.shareCsv({fileName, text})) {
        showSnackbar({message: 'Your sales are exported.'});
      }
    } catch (error) {
      setErrorMessage(isApiError(error) ? error.message : SHARE_ERROR);
    }
    setIsExporting(false);
  }

  return {exportCsv, isExporting, errorMessage};
}
