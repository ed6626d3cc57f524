import {useEffect, useRef, useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import {api} from '../../api/tags';
import {useSessionActions} from '../../hooks/useSession';
import {pluralize} from '../../utils/text';

const POLL_INTERVAL_MS = 1000;

export type DeletionProgress =
  | {step: 'idle' | 'deleting'}
  | {step: 'ending'; finishedCount: number; totalCount: number}
  | {step: 'failed'; message: string};

function waitForNextPoll(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

/**
 * Deleting the account also deletes the tokens that end listings, so deletion
 * waits until none is live. Unmounting during that wait cancels the deletion.
 */
export function useAccountDeletion() {
  const {deleteAccount} = useSessionActions();
  const [endAllListings] = api.useEndAllListingsMutation();
  const [fetchProgress] = api.useLazyGetPublishProgressQuery();
  const [fetchSummary] = api.useLazyGetInventorySummaryQuery();
  const [progress, setProgress] = useState<DeletionProgress>({step: 'idle'});
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  /** Resolves with the number of listings that are still live. */
  async function endLiveListings(signal: AbortSignal): Promise<number> {
    setProgress({step: 'ending', finishedCount: 0, totalCount: 0});
    await endAllListings().unwrap();
    let tasks = await fetchProgress().unwrap();
    while (tasks.pendingCount > 0 && !signal.aborted) {
      const {totalCount, pendingCount} = tasks;
      const finishedCount = totalCount - pendingCount;
      setProgress({step: 'ending', finishedCount, totalCount});
      await waitForNextPoll();
      tasks = await fetchProgress().unwrap();
    }
    return (await fetchSummary({q: ''}).unwrap()).listed.count;
  }

  async function startDeletion(shouldEndListings: boolean) {
    controller.current = new AbortController();
    const {signal} = controller.current;
    try {
      const liveCount = shouldEndListings ? await endLiveListings(signal) : 0;
      if (signal.aborted) {
        return;
      }
      if (liveCount > 0) {
        const listings = pluralize(liveCount, 'listing');
        setProgress({
          step: 'failed',
          message: `eBay didn’t end ${listings}. Try again, or turn off ending to delete your account anyway.`,
        });
        return;
      }
      setProgress({step: 'deleting'});
      await deleteAccount();
    } catch (error) {
      setProgress({step: 'failed', message: getErrorMessage(error)});
    }
  }

  return {progress, startDeletion};
}
