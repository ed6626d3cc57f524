import {useState} from 'react';

import {MAX_BATCH_CARD_COUNT} from '../../api/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';

const LOW_STORAGE_BYTES = 20_000_000;

export interface CaptureProblem {
  title: string;
  message: string;
}

export const CAPTURE_PROBLEMS = {
  storageFull: {
    title: 'Your phone is out of storage',
    message:
      'That photo wasn’t saved. Your other cards are safe. Free up some space, then try again.',
  },
  saveFailed: {
    title: 'That didn’t save',
    message: 'Your other cards are safe. Try again.',
  },
  pickerFailed: {
    title: 'Your photos didn’t open',
    message: 'Try again, or choose fewer photos at a time.',
  },
  batchFull: {
    title: 'This batch is full',
    message: `A batch holds ${MAX_BATCH_CARD_COUNT} cards. Tap Done, then start a new one.`,
  },
} satisfies Record<string, CaptureProblem>;

export function useCaptureProblem() {
  const {haptics, photoFiles} = useDeviceServices();
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  function reportProblem(newProblem: CaptureProblem) {
    haptics.trigger('error');
    setProblem(newProblem);
  }

  /** Each platform reports a full disk differently, so the free space decides. */
  async function reportSaveFailure() {
    const freeBytes = await photoFiles.getFreeBytes().catch(() => Infinity);
    reportProblem(
      freeBytes < LOW_STORAGE_BYTES
        ? CAPTURE_PROBLEMS.storageFull
        : CAPTURE_PROBLEMS.saveFailed,
    );
  }

  return {
    problem,
    reportProblem,
    reportSaveFailure,
    clearProblem: () => setProblem(null),
  };
}
