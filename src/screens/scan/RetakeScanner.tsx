import {useNavigation} from '@react-navigation/native';
import React, {useRef} from 'react';

import type {CardSide} from '../../api/types';
import {IconButton} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useCachedCard} from '../../hooks/useCards';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {TemporaryPhoto} from '../../services/types';
import {getCardName} from '../../utils/cardLabels';
import {CameraUnavailable} from './CameraUnavailable';
import {OverlayText} from './OverlayText';
import {TitlePill} from './ScannerControls';
import {useCameraAccess} from './useCameraAccess';
import {CAPTURE_PROBLEMS, useCaptureProblem} from './useCaptureProblem';
import {Viewfinder} from './Viewfinder';

type RetakeScannerProps = {cardId: string; side: CardSide};

/** Replaces one photo of a card, then returns to the previous screen. */
export function RetakeScanner({cardId, side}: RetakeScannerProps) {
  const navigation = useNavigation();
  const {photoPicker} = useDeviceServices();
  const card = useCachedCard(cardId);
  const {replacePhoto} = useCardActions();
  const {access, requestPermission} = useCameraAccess();
  const {problem, reportProblem, reportSaveFailure} = useCaptureProblem();
  const isSaving = useRef(false);

  async function savePhoto(capture: Promise<TemporaryPhoto>) {
    if (isSaving.current) {
      await Promise.allSettled([capture]);
      return;
    }
    isSaving.current = true;
    try {
      await replacePhoto(cardId, side, await capture);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch {
      isSaving.current = false;
      await reportSaveFailure();
    }
  }

  function pickPhoto() {
    photoPicker.pickPhotos(1).then(
      ([photo]) => photo && savePhoto(Promise.resolve(photo)),
      () => reportProblem(CAPTURE_PROBLEMS.pickerFailed),
    );
  }

  if (access !== 'granted') {
    return (
      <CameraUnavailable
        access={access}
        title={`Retake the ${side}`}
        pickLabel="Choose a photo"
        problem={problem}
        onRequestPermission={requestPermission}
        onPickPhotos={pickPhoto}
      />
    );
  }
  return (
    <Viewfinder
      side={side}
      hint={`Fill the frame with the ${side}`}
      problem={problem}
      onCapture={savePhoto}
      title={
        <TitlePill>
          <OverlayText variant="bodyStrong" numberOfLines={1}>
            {card ? `Retake · ${getCardName(card)}` : 'Retake'}
          </OverlayText>
        </TitlePill>
      }
      leadingControls={
        <IconButton
          icon="image-outline"
          label="Choose a photo"
          variant="overlay"
          onPress={pickPhoto}
        />
      }
    />
  );
}
