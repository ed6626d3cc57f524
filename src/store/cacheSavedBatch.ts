import {cardQueries} from '../api/cardQueries';
import type {Batch} from '../api/types';
import type {AppThunk} from './types';

/** Writes a saved batch into the cached list, so its row does not revert until the refetch. */
export function cacheSavedBatch(batch: Batch): AppThunk {
  return dispatch => {
    dispatch(
      cardQueries.util.updateQueryData('loadBatches', undefined, ({pages}) => {
        for (const page of pages) {
          page.batches = page.batches.map(cachedBatch =>
            cachedBatch.id === batch.id ? batch : cachedBatch,
          );
        }
      }),
    );
    dispatch(
      cardQueries.util.updateQueryData(
        'getBatch',
        {batchId: batch.id},
        () => batch,
      ),
    );
  };
}
