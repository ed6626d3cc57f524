import {useEffect} from 'react';
import {useDebounce} from 'use-debounce';

import type {BulkPriceRequest} from '../../api/generated';
import {api} from '../../api/tags';

const TYPING_DELAY_MS = 200;

const isSameJson = (left: unknown, right: unknown) =>
  JSON.stringify(left) === JSON.stringify(right);

/** `prices` is undefined until the server has answered this exact `request`. */
export function useBulkPrices(request: BulkPriceRequest | null) {
  const [calculatePrices, result] = api.useCalculateBulkPricesMutation();
  const [settledRequest] = useDebounce(request, TYPING_DELAY_MS, {
    equalityFn: isSameJson,
  });
  useEffect(() => {
    if (settledRequest) {
      calculatePrices({bulkPriceRequest: settledRequest});
    }
  }, [calculatePrices, settledRequest]);

  const isCurrent = isSameJson(result.originalArgs?.bulkPriceRequest, request);
  return {
    prices: isCurrent && result.isSuccess ? result.data.prices : undefined,
    error: isCurrent ? result.error : undefined,
    retry: () => request && calculatePrices({bulkPriceRequest: request}),
  };
}
