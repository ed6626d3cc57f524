import {useCallback} from 'react';

import {cardQueries} from '../../api/cardQueries';
import {api} from '../../api/tags';
import {useAppDispatch} from '../../store/hooks';

/** Returns ended cards to `ready`, in the cache too. Rejects with an `ApiError`. */
export function useReopenCards() {
  const dispatch = useAppDispatch();
  return useCallback(
    async (cardIds: string[]): Promise<void> => {
      await dispatch(
        api.endpoints.reopenCards.initiate(
          {publishSelection: {cardIds}},
          {track: false},
        ),
      ).unwrap();
      await dispatch(
        cardQueries.endpoints.loadCards.initiate(cardIds, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
    },
    [dispatch],
  );
}
