import {useMemo} from 'react';

import {selectUnsentWork, type UnsentWork} from '../store/cardSelectors';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {
  discardRejectedItem,
  retryRejectedItem,
} from '../store/outbox/cardActions';
import type {OutboxItem} from '../store/outbox/types';

export function useUnsentWork(): UnsentWork {
  return useAppSelector(selectUnsentWork);
}

export function useRejectedItemActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      retryItem: (item: OutboxItem) => dispatch(retryRejectedItem(item)),
      /** Discarding a card's first capture deletes the card. */
      discardItem: (item: OutboxItem) => dispatch(discardRejectedItem(item)),
    }),
    [dispatch],
  );
}
