import {useRef, useState} from 'react';

import {MAX_BATCH_CARD_COUNT} from '../../api/types';
import {useBatch, useSaveBatch} from '../../hooks/useBatches';
import {useBatchCards} from '../../hooks/useCards';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {TemporaryPhoto} from '../../services/types';
import {
  addShot,
  findUndoTarget,
  findUnpairedCard,
  getBatchCards,
  undoShot,
  type Shot,
} from '../../store/captureActions';
import {useAppDispatch} from '../../store/hooks';
import {discardUnpairedCard} from '../../store/outbox/cardActions';
import {createSerialQueue} from '../../utils/serialQueue';
import {CAPTURE_PROBLEMS, useCaptureProblem} from './useCaptureProblem';

type FinishResult = 'closed' | 'unpaired' | 'empty';

/** Shots, undo and Done run in tap order, however long each photo takes. */
export function useCaptureSession(batchId: string) {
  const dispatch = useAppDispatch();
  const {photoPicker} = useDeviceServices();
  const saveBatch = useSaveBatch();
  const {cards} = useBatchCards(batchId);
  const batch = useBatch(batchId);
  const {problem, reportProblem, reportSaveFailure, clearProblem} =
    useCaptureProblem();
  const [minScanIndex] = useState(batch?.nextScanIndex);
  const [queue] = useState(createSerialQueue);
  const [lastShot, setLastShot] = useState<Shot>();
  const sessionCardIds = useRef<string[]>([]);
  const failureCount = useRef(0);
  const unpairedCard = findUnpairedCard(cards);

  /** Resolves with undefined when `task` fails or is skipped. */
  function enqueueTask<Result>(task: () => Promise<Result>) {
    const failureCountAtTap = failureCount.current;
    clearProblem();
    return queue(async () => {
      // After a lost front, the back tapped behind it would become a front.
      if (failureCount.current !== failureCountAtTap) {
        return undefined;
      }
      try {
        return await task();
      } catch {
        await reportSaveFailure();
        failureCount.current += 1;
        return undefined;
      }
    });
  }

  async function storeShot(photo: TemporaryPhoto) {
    const shot = await dispatch(addShot(batchId, photo, minScanIndex));
    if (shot) {
      sessionCardIds.current.push(shot.cardId);
      setLastShot(shot);
    } else {
      reportProblem(CAPTURE_PROBLEMS.batchFull);
    }
  }

  function addCapture(capture: Promise<TemporaryPhoto>) {
    // The queue awaits `capture` later, or never if the shot is skipped.
    capture.catch(() => undefined);
    enqueueTask(async () => storeShot(await capture));
  }

  async function addPhotos(photos: TemporaryPhoto[]) {
    await enqueueTask(async () => {
      for (const photo of photos) {
        await storeShot(photo);
      }
    });
  }

  async function pickPhotos(): Promise<TemporaryPhoto[]> {
    const maxCount = unpairedCard
      ? 1
      : (MAX_BATCH_CARD_COUNT - cards.length) * 2;
    if (maxCount <= 0) {
      reportProblem(CAPTURE_PROBLEMS.batchFull);
      return [];
    }
    return photoPicker.pickPhotos(maxCount).catch(() => {
      reportProblem(CAPTURE_PROBLEMS.pickerFailed);
      return [];
    });
  }

  async function closeBatch(): Promise<FinishResult> {
    const currentCards = dispatch(getBatchCards(batchId));
    if (findUnpairedCard(currentCards)) {
      return 'unpaired';
    }
    if (currentCards.length === 0) {
      return 'empty';
    }
    await saveBatch(batchId, {isClosed: true});
    return 'closed';
  }

  return {
    cards,
    unpairedCard,
    lastShot,
    problem,
    canUndo: findUndoTarget(cards, sessionCardIds.current) !== undefined,
    addCapture,
    addPhotos,
    pickPhotos,
    undoLastShot: () =>
      enqueueTask(() => dispatch(undoShot(batchId, sessionCardIds.current))),
    discardCard: (cardId: string) =>
      enqueueTask(() => dispatch(discardUnpairedCard(cardId))),
    finishBatch: () => enqueueTask(closeBatch),
  };
}
